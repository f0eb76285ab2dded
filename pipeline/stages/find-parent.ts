import type { PlaceType } from '@/core/catalog/place-attributes';
import { normalizeName } from '@/pipeline/matching/name-key';
import { getSeparationM, isSameAddress } from '@/pipeline/matching/proximity';
import type { MergedPlace } from '@/pipeline/place-record';

export const MAX_PART_DISTANCE_M = 1_000;
const MAX_UNNAMED_PART_DISTANCE_M = 80;
const MIN_CONTAINED_KEY_LENGTH = 3;

const OBJECT_TYPES: readonly PlaceType[] = ['artifact', 'statue', 'pagoda', 'monument'];
const STRUCTURE_TYPES: readonly PlaceType[] = [
  ...OBJECT_TYPES,
  'pavilion',
  'historic-site',
  'shrine',
  'historic-house',
  'tree',
];

/** What each type of place can hold. A valley or a street that is named after a temple stays a place of its own. */
const PART_TYPES: Partial<Record<PlaceType, readonly PlaceType[]>> = {
  palace: [...STRUCTURE_TYPES, 'garden', 'landmark', 'sight'],
  temple: [...STRUCTURE_TYPES, 'temple', 'landmark'],
  'confucian-school': [...STRUCTURE_TYPES, 'confucian-school'],
  shrine: STRUCTURE_TYPES,
  fortress: STRUCTURE_TYPES,
  village: STRUCTURE_TYPES,
  'historic-site': STRUCTURE_TYPES,
  'historic-house': STRUCTURE_TYPES,
  tomb: STRUCTURE_TYPES,
  church: OBJECT_TYPES,
  pavilion: OBJECT_TYPES,
  museum: OBJECT_TYPES,
  gallery: OBJECT_TYPES,
};

const COLLECTION_TYPES: readonly PlaceType[] = ['museum', 'gallery', 'temple', 'palace'];
const PRIVATE_HOME_PATTERN = /아파트|빌라|맨션|오피스텔|\d+동 ?\d+호/;

function canHold(parent: MergedPlace, child: MergedPlace): boolean {
  return parent !== child && (PART_TYPES[parent.placeType]?.includes(child.placeType) ?? false);
}

/** 불국사 다보탑 is named after 불국사. A two-syllable name such as 종묘 must be a word of its own. */
function isNamedAfter(child: MergedPlace, parent: MergedPlace): boolean {
  return child.records.some(({ name, nameKey }) =>
    parent.records.some(({ nameKey: parentKey }) =>
      parentKey.length >= MIN_CONTAINED_KEY_LENGTH
        ? nameKey.slice(0, -2).includes(parentKey)
        : nameKey.startsWith(parentKey) && name.includes(`${parentKey} `),
    ),
  );
}

/** The register ends an address with the holder: 서빙고로 137 (용산동6가, 국립중앙박물관). */
function listHolderNames({ records }: MergedPlace): string[] {
  return records.flatMap(({ address }) => address.split(/[(),/]/).map(normalizeName));
}

function isNamedIn(holderNames: readonly string[], parent: MergedPlace): boolean {
  return parent.records.some(({ name, nameKey }) =>
    holderNames.some(
      (holder) =>
        holder.endsWith(normalizeName(name)) ||
        (nameKey.length >= MIN_CONTAINED_KEY_LENGTH &&
          parent.placeType === 'temple' &&
          holder.endsWith(nameKey)),
    ),
  );
}

/** An address without a number was geocoded to the middle of its district, whatever stands there. */
function isOnGroundsOf(child: MergedPlace, parent: MergedPlace): boolean {
  if (!COLLECTION_TYPES.includes(parent.placeType) || !child.designation || !child.number) return false;
  if (isSameAddress(child, parent)) return true;
  return parent.placeType !== 'gallery' && getSeparationM(child, parent) <= MAX_UNNAMED_PART_DISTANCE_M;
}

/**
 * Returns the place that holds `child`.
 * @param neighbors The candidates, nearest first.
 */
export function findParent(child: MergedPlace, neighbors: readonly MergedPlace[]): MergedPlace | undefined {
  if (child.editorial || child.hasWorldHeritageTag) return undefined;
  if (child.placeType === 'artifact' && PRIVATE_HOME_PATTERN.test(child.address)) return undefined;

  const candidates = neighbors.filter((neighbor) => canHold(neighbor, child));
  const namesake = candidates.find((parent) => isNamedAfter(child, parent));
  if (!OBJECT_TYPES.includes(child.placeType)) return namesake;

  const holderNames = listHolderNames(child);
  return (
    candidates.find((parent) => isNamedIn(holderNames, parent)) ??
    namesake ??
    candidates.find((parent) => isOnGroundsOf(child, parent))
  );
}
