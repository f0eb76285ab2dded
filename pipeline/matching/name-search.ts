import { range, uniq } from 'es-toolkit';

import type { Glossary } from '@/pipeline/glossary/glossary';
import type { MergedPlace } from '@/pipeline/place-record';

import { createNameKey } from './name-key';

/** Returns the places, anywhere in Korea, that one of their records calls `name`. */
export type NameSearch<Place> = (name: string) => Place[];

export function createNameSearch<Place extends MergedPlace>(
  places: readonly Place[],
  glossary: Glossary,
): NameSearch<Place> {
  const placesByKey = new Map<string, Place[]>();
  for (const place of places) {
    for (const key of uniq(place.records.map(({ nameKey }) => nameKey))) {
      placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
    }
  }

  return (name) => {
    // The city prefix to remove depends on the candidate, so every ending of the name is a possible key.
    const fullKey = createNameKey(name, {}, glossary);
    return range(fullKey.length).flatMap((startIndex) => {
      const key = fullKey.slice(startIndex);
      return (placesByKey.get(key) ?? []).filter((place) => createNameKey(name, place, glossary) === key);
    });
  };
}
