export type PlaceKind = 'heritage' | 'attraction' | 'festival';

export const CATEGORIES = ['nature', 'history', 'culture', 'festival'] as const;

export type Category = (typeof CATEGORIES)[number];

/** 3 is the most important and has the largest marker. */
export type Importance = 1 | 2 | 3;

/** `artifact` is a movable object inside another place. */
export const HISTORY_TYPES = [
  'palace',
  'temple',
  'fortress',
  'tomb',
  'shrine',
  'confucian-school',
  'historic-house',
  'pavilion',
  'pagoda',
  'monument',
  'historic-site',
  'church',
  'artifact',
] as const;

export const NATURE_TYPES = [
  'park',
  'garden',
  'forest',
  'mountain',
  'beach',
  'coast',
  'island',
  'lake',
  'river',
  'valley',
  'waterfall',
  'wetland',
  'cave',
  'tree',
  'hot-spring',
  'viewpoint',
] as const;

/** `sight` is a place of no other type. */
export const PLACE_TYPES = [
  ...HISTORY_TYPES,
  ...NATURE_TYPES,
  'village',
  'statue',
  'museum',
  'gallery',
  'theater',
  'market',
  'street',
  'landmark',
  'theme-park',
  'experience',
  'festival',
  'sight',
] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];

/** Ordered from the highest rank to the lowest. */
export const DESIGNATIONS = [
  'national-treasure',
  'treasure',
  'historic-site',
  'scenic-site',
  'natural-monument',
  'national-folk-heritage',
  'registered-heritage',
  'provincial-heritage',
  'local-heritage',
] as const;

export type Designation = (typeof DESIGNATIONS)[number];

export const ERAS = [
  'prehistoric',
  'three-kingdoms',
  'goguryeo',
  'baekje',
  'silla',
  'gaya',
  'unified-silla',
  'goryeo',
  'joseon',
  'korean-empire',
  'colonial-period',
  'modern',
] as const;

export type Era = (typeof ERAS)[number];

export const PET_POLICIES = ['allowed', 'partial', 'not-allowed', 'unknown'] as const;

export type PetPolicy = (typeof PET_POLICIES)[number];

/**
 * Who supplied the facts of a place: Dapsa's editorial content, the Korea Tourism Organization, the Korea
 * Heritage Service, a local government, or the Korea Culture Information Service Agency.
 */
export type Publisher = 'dapsa' | 'kto' | 'khs' | 'local-government' | 'kcisa';

const PLACE_ID_PATTERN = /^[a-z]{2,16}-[0-9A-Za-z]{1,40}$/;

/** Whether `text` has the form of a place id, such as `tour-126508`. */
export function isPlaceId(text: string): boolean {
  return PLACE_ID_PATTERN.test(text);
}
