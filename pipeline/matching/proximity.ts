import KDBush from 'kdbush';

import { getBoundsAround, getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import type { ParsedAddress } from '@/pipeline/fields/parse-address';

export type Positioned = Readonly<{ coordinates?: Coordinates }>;

/** Returns the items within `radiusM` of `origin`, nearest first. */
export type NearbySearch<Item> = (origin: Positioned, radiusM: number) => Item[];

/** `Infinity` when either point is unknown. */
export function getSeparationM(first: Positioned, second: Positioned): number {
  return first.coordinates && second.coordinates
    ? getDistanceM(first.coordinates, second.coordinates)
    : Infinity;
}

export function isSameDistrict(first: ParsedAddress, second: ParsedAddress): boolean {
  return first.district !== undefined && first.district === second.district;
}

/** Identifies the village, neighbourhood or road in which an address ends. */
export function getLocalityKey({ district, localities }: ParsedAddress): string | undefined {
  const locality = localities.at(-1) ?? '';
  return district && /[동리가로길]$/.test(locality) ? `${district.id} ${locality}` : undefined;
}

export function isSameLocality(first: ParsedAddress, second: ParsedAddress): boolean {
  const localityKey = getLocalityKey(first);
  return localityKey !== undefined && localityKey === getLocalityKey(second);
}

export function isSameAddress(first: ParsedAddress, second: ParsedAddress): boolean {
  return first.number !== undefined && first.number === second.number && isSameLocality(first, second);
}

export function createNearbySearch<Item extends Positioned>(items: readonly Item[]): NearbySearch<Item> {
  const entries = items.flatMap((item) => (item.coordinates ? { item, ...item.coordinates } : []));
  const pointIndex = new KDBush(entries.length);
  for (const { lng, lat } of entries) pointIndex.add(lng, lat);
  pointIndex.finish();

  return ({ coordinates: origin }, radiusM) => {
    if (!origin) return [];
    const { west, south, east, north } = getBoundsAround(origin, radiusM);
    return pointIndex
      .range(west, south, east, north)
      .sort((a, b) => a - b)
      .flatMap((entryIndex) => entries[entryIndex] ?? [])
      .map((entry) => ({ item: entry.item, distanceM: getDistanceM(origin, entry) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(({ item }) => item);
  };
}
