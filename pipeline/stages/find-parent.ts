import { maxBy } from 'es-toolkit';

import type { PlaceType } from '@/core/catalog/place-attributes';
import { normalizeName } from '@/pipeline/matching/name-key';
import { getSeparationM, isSameAddress } from '@/pipeline/matching/proximity';
import type { MergedPlace } from '@/pipeline/place-record';

const MAX_CAMPUS_DISTANCE_M = 250;
const MAX_TEMPLE_YARD_DISTANCE_M = 100;
const MAX_BUILDING_DISTANCE_M = 40;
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
const PRECINCT_TYPES: readonly PlaceType[] = [
  ...STRUCTURE_TYPES,
  'garden',
  'lake',
  'cave',
  'viewpoint',
  'landmark',
  'sight',
];

/** What each type of place can hold. A valley or a street that is named after a temple stays a place of its own. */
const PART_TYPES: Partial<Record<PlaceType, readonly PlaceType[]>> = {
  palace: [...PRECINCT_TYPES, 'palace'],
  temple: [...PRECINCT_TYPES, 'temple', 'museum'],
  'confucian-school': [...PRECINCT_TYPES, 'confucian-school', 'tomb'],
  fortress: [...PRECINCT_TYPES, 'fortress'],
  shrine: STRUCTURE_TYPES,
  village: STRUCTURE_TYPES,
  'historic-site': STRUCTURE_TYPES,
  'historic-house': [...STRUCTURE_TYPES, 'sight'],
  tomb: STRUCTURE_TYPES,
  church: OBJECT_TYPES,
  pavilion: OBJECT_TYPES,
  museum: [...OBJECT_TYPES, 'museum', 'garden', 'sight'],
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
        ? normalizeName(name).slice(0, -2).includes(parentKey) && nameKey !== parentKey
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
  if (!child.designation || !child.number || child.address.includes('도서관')) return false;
  return parent.records.some((record) => {
    if (!COLLECTION_TYPES.includes(record.placeType)) return false;
    const distanceM = getSeparationM(child, record);
    if (isSameAddress(child, record)) return distanceM <= MAX_CAMPUS_DISTANCE_M || !child.coordinates;
    return (
      distanceM <= (record.placeType === 'temple' ? MAX_TEMPLE_YARD_DISTANCE_M : MAX_BUILDING_DISTANCE_M)
    );
  });
}

/**
 * Returns the place that holds `child`.
 * @param neighbors The candidates, nearest first.
 */
export function findParent(child: MergedPlace, neighbors: readonly MergedPlace[]): MergedPlace | undefined {
  if (child.hasWorldHeritageTag) return undefined;
  if (child.placeType === 'artifact' && PRIVATE_HOME_PATTERN.test(child.address)) return undefined;

  const candidates = neighbors.filter((neighbor) => canHold(neighbor, child));
  // A shop's branch is named after its neighbour too, but only a part begins with the name.
  const namesake = candidates.find(
    (parent) =>
      (child.designation || child.nameKey.startsWith(parent.nameKey)) && isNamedAfter(child, parent),
  );
  if (!OBJECT_TYPES.includes(child.placeType)) return namesake;

  const holderNames = listHolderNames(child);
  return (
    candidates.find((parent) => isNamedIn(holderNames, parent)) ??
    namesake ??
    // Of several institutions at one address, the one that most sources know is the main one.
    maxBy(
      candidates.filter((parent) => isOnGroundsOf(child, parent)),
      ({ placeType, records }) => (placeType === 'gallery' ? 0 : records.length),
    )
  );
}
