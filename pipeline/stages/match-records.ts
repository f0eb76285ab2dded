import type { PlaceType } from '@/core/catalog/place-attributes';
import { isSubsequence, normalizeName } from '@/pipeline/matching/name-key';
import { getSeparationM, isSameAddress, isSameDistrict, isSameLocality } from '@/pipeline/matching/proximity';
import type { ClassifiedRecord } from '@/pipeline/place-record';

/** Names that are only similar are compared within this distance. */
export const SIMILAR_NAME_SEARCH_RADIUS_M = 1_000;

const SAME_POINT_DISTANCE_M = 30;
const SIMILAR_NAME_DISTANCE_M = 200;
const SITE_DISTANCE_M = 1_500;

/** Publishers put a mountain at its summit or its car park, and geocode a lot number to the village centre. */
const WIDE_AREA_DISTANCE_M = 6_000;
const WIDE_AREA_TYPES: readonly PlaceType[] = [
  'mountain',
  'valley',
  'lake',
  'river',
  'forest',
  'fortress',
  'wetland',
  'island',
  'village',
  'confucian-school',
];

/** A name of this length does not occur twice in one district. */
const DISTINCTIVE_KEY_LENGTH = 5;
const MIN_SIMILAR_KEY_LENGTH = 3;

function sortByKeyLength(first: ClassifiedRecord, second: ClassifiedRecord): [string, string] {
  return first.nameKey.length <= second.nameKey.length
    ? [first.nameKey, second.nameKey]
    : [second.nameKey, first.nameKey];
}

function isSameFestival(first: ClassifiedRecord, second: ClassifiedRecord): boolean {
  // A festival named after its city can be listed by any of the city's districts.
  const isCityWide =
    first.region === second.region &&
    normalizeName(first.name) === normalizeName(second.name) &&
    first.name.slice(0, 2) === first.address.slice(0, 2);
  if (!isCityWide && !isSameDistrict(first, second) && getSeparationM(first, second) > SITE_DISTANCE_M)
    return false;
  const [shortKey, longKey] = sortByKeyLength(first, second);
  if (shortKey === longKey) return true;

  const startDates = [first, second].map(({ festivalDates }) => festivalDates?.startDate ?? '');
  const [firstMonth, secondMonth] = startDates.map((date) => date.slice(5, 7));
  const isSameSeason =
    startDates[0] === startDates[1] ||
    (firstMonth === secondMonth && shortKey.length > MIN_SIMILAR_KEY_LENGTH);
  return isSameSeason && shortKey.length >= MIN_SIMILAR_KEY_LENGTH && isSubsequence(shortKey, longKey);
}

/** One register lists each object once, so two of its rows with one title are two copies of a book. */
function isSameObject(first: ClassifiedRecord, second: ClassifiedRecord): boolean {
  return (
    first.source !== second.source &&
    first.nameKey === second.nameKey &&
    isNearEnoughForEqualNames(first, second)
  );
}

function isNearEnoughForEqualNames(first: ClassifiedRecord, second: ClassifiedRecord): boolean {
  const distanceM = getSeparationM(first, second);
  const isDistinctive =
    first.nameKey.length >= DISTINCTIVE_KEY_LENGTH || WIDE_AREA_TYPES.includes(first.placeType);
  if (isSameLocality(first, second) || (isDistinctive && isSameDistrict(first, second))) {
    return distanceM <= WIDE_AREA_DISTANCE_M || distanceM === Infinity || isSameAddress(first, second);
  }
  return distanceM <= SITE_DISTANCE_M;
}

function hasQualifier(record: ClassifiedRecord, other: ClassifiedRecord): boolean {
  return record.qualifiers.some((qualifier) =>
    [other.nameKey, normalizeName(other.name)].includes(normalizeName(qualifier)),
  );
}

/** Accepts 속리산 법주사 for 법주사, and 양평군립미술관 for 양평미술관. */
function hasSimilarName(first: ClassifiedRecord, second: ClassifiedRecord): boolean {
  if (hasQualifier(first, second) || hasQualifier(second, first)) return true;
  const [shortKey, longKey] = sortByKeyLength(first, second);
  if (shortKey.length < MIN_SIMILAR_KEY_LENGTH || !isSubsequence(shortKey, longKey)) return false;

  const isSamePoint = getSeparationM(first, second) <= SAME_POINT_DISTANCE_M;
  const isSameSource = first.source === second.source;
  // A name that begins with the other one is a part of that place, except for a museum with its branch name.
  if (longKey.startsWith(shortKey)) return isSamePoint && !isSameSource && first.placeType === 'museum';
  // A register lists a place once, but TourAPI also keeps the rows of an older list.
  return longKey.endsWith(shortKey.slice(-2)) && (!isSameSource || (isSamePoint && first.source === 'tour'));
}

/** Whether two records describe one real place. Distance alone never decides. */
export function isSamePlace(first: ClassifiedRecord, second: ClassifiedRecord): boolean {
  const placeTypes = [first.placeType, second.placeType];
  const hasSameType = first.placeType === second.placeType;
  if (placeTypes.includes('festival')) return hasSameType && isSameFestival(first, second);
  if (placeTypes.includes('artifact')) return isSameObject(first, second);
  if (first.nameKey === second.nameKey) return isNearEnoughForEqualNames(first, second);
  return (
    hasSameType &&
    (getSeparationM(first, second) <= SIMILAR_NAME_DISTANCE_M || isSameAddress(first, second)) &&
    hasSimilarName(first, second)
  );
}
