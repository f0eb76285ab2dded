import { pick } from 'es-toolkit';

import type { CatalogHistoryEvent, WorldHeritageProperty } from '@/pipeline/catalog-content';
import type { HanConverter } from '@/pipeline/languages/han-converter';
import type { SourceRecord } from '@/pipeline/place-record';

import type { EditorialContent, EditorialFestival, EditorialPlace } from './editorial-schemas';

/** Every Chinese place name in the content: the proper names that conversion must leave intact. */
function joinChineseNames({ places, festivals }: EditorialContent): string {
  return [...places, ...festivals]
    .map(({ texts }) => texts['zh-Hans'].name)
    .filter((name) => name.includes('里'))
    .join(' ');
}

export function listEditorialRecords(content: EditorialContent, converter: HanConverter): SourceRecord[] {
  const properNames = joinChineseNames(content);

  function convertEntry(entry: EditorialPlace | EditorialFestival): SourceRecord {
    const { ko, ...translations } = entry.texts;
    const traditionalText = {
      name: converter.convertNameToTraditional(translations['zh-Hans'].name),
      description: converter.convertProseToTraditional(translations['zh-Hans'].description, properNames),
    };
    return {
      ...ko,
      source: 'editorial',
      id: entry.id,
      qualifiers: [],
      address: entry.address,
      coordinates: { lat: entry.lat, lng: entry.lng },
      translations: { ...translations, 'zh-Hant': traditionalText },
      petRules: entry.petPolicy && { policy: entry.petPolicy },
    };
  }

  return [
    ...content.places.map((place): SourceRecord => ({
      ...convertEntry(place),
      ...pick(place, ['designation', 'era', 'worldHeritageId']),
      editorial: place,
    })),
    ...content.festivals.map((festival): SourceRecord => ({
      ...convertEntry(festival),
      typeHint: 'festival',
      festivalDates: pick(festival, ['startDate', 'endDate']),
      editorial: { ...festival, category: 'festival', placeType: 'festival' },
    })),
  ];
}

export function listHistoryEvents(content: EditorialContent, converter: HanConverter): CatalogHistoryEvent[] {
  const properNames = joinChineseNames(content);
  return content.events.map((event) => ({
    ...pick(event, ['id', 'year', 'month', 'day', 'calendar', 'lunarDate', 'placeIds', 'source']),
    texts: {
      ...event.texts,
      'zh-Hant': {
        title: converter.convertProseToTraditional(event.texts['zh-Hans'].title, properNames),
        summary: converter.convertProseToTraditional(event.texts['zh-Hans'].summary, properNames),
      },
    },
  }));
}

export function listWorldHeritageProperties(
  content: EditorialContent,
  converter: HanConverter,
): WorldHeritageProperty[] {
  return content.worldHeritageProperties.map(({ id, names }) => ({
    id,
    names: { ...names, 'zh-Hant': converter.convertNameToTraditional(names['zh-Hans']) },
  }));
}
