import path from 'node:path';

import { range } from 'es-toolkit';
import KoreanLunarCalendar from 'korean-lunar-calendar';

import { addDays } from '@/core/calendar/korea-date';
import { parseDate } from '@/pipeline/fields/parse-date';
import { InputError } from '@/pipeline/input/input-error';

import { WRITTEN_LANGUAGES, type EditorialContent, type EditorialEvent } from './editorial-schemas';

/** Lunar dates can be converted from this year on. */
const FIRST_GREGORIAN_YEAR = 1000;

/** The path of each of the 366 day files, relative to the content directory. */
export const DAY_FILES = range(366).map((dayIndex) => {
  const monthAndDay = addDays('2000-01-01', dayIndex).slice('2000-'.length);
  return path.join('history', monthAndDay.slice(0, 2), `${monthAndDay}.yaml`);
});

type Occurrence = Readonly<{ filePath: string; value: string }>;

function findRepeats(label: string, occurrences: readonly Occurrence[]): InputError[] {
  const firstFileByValue = new Map<string, string>();
  return occurrences.flatMap(({ filePath, value }) => {
    const firstFile = firstFileByValue.get(value);
    if (firstFile) return new InputError(filePath, `repeated ${label}, also in ${firstFile}`);
    firstFileByValue.set(value, filePath);
    return [];
  });
}

function findRepeatedValues({ places, festivals, events }: EditorialContent): InputError[] {
  const entries = [...places, ...festivals];
  return [
    ...findRepeats(
      'id',
      [...entries, ...events].map(({ filePath, id }) => ({ filePath, value: id })),
    ),
    ...WRITTEN_LANGUAGES.flatMap((language) =>
      findRepeats(`${language} text`, [
        ...entries.map(({ filePath, texts }) => ({ filePath, value: texts[language].description })),
        ...events.map(({ filePath, texts }) => ({ filePath, value: texts[language].summary })),
      ]),
    ),
  ];
}

function findUnknownProperties({ places, worldHeritageProperties }: EditorialContent): InputError[] {
  const propertyIds = new Set(worldHeritageProperties.map(({ id }) => id));
  return places
    .filter(({ worldHeritageId }) => worldHeritageId && !propertyIds.has(worldHeritageId))
    .map(
      ({ filePath, worldHeritageId }) =>
        new InputError(filePath, `unknown worldHeritageId ${worldHeritageId}`),
    );
}

function describeDateFault({ year, month, day, calendar, lunarDate }: EditorialEvent): string | undefined {
  const expectedCalendar = year < FIRST_GREGORIAN_YEAR ? 'lunar' : 'gregorian';
  if (calendar !== expectedCalendar) return `expected calendar ${expectedCalendar} for year ${year}`;
  if (calendar === 'lunar') return undefined;

  const eventDate = `${year}-${month}-${day}`;
  if (!parseDate(eventDate)) return `the date ${eventDate} does not exist`;
  if (!lunarDate) return undefined;

  const converter = new KoreanLunarCalendar();
  if (!converter.setLunarDate(lunarDate.year, lunarDate.month, lunarDate.day, lunarDate.isLeapMonth)) {
    return 'lunarDate does not exist';
  }
  const solarDate = converter.getSolarCalendar();
  const convertedDate = `${solarDate.year}-${solarDate.month}-${solarDate.day}`;
  return convertedDate === eventDate ? undefined : `lunarDate falls on ${convertedDate}, not ${eventDate}`;
}

function findWrongDates({ events }: EditorialContent): InputError[] {
  return events.flatMap((event) => {
    const fault = describeDateFault(event);
    return fault ? new InputError(event.filePath, `event ${event.id}: ${fault}`) : [];
  });
}

/** An event may link only to editorial entries, so that its links also work in the editorial catalog. */
function findUnknownPlaces({ places, festivals, events }: EditorialContent): InputError[] {
  const knownIds = new Set([...places, ...festivals].map(({ id }) => id));
  return events.flatMap(({ filePath, id, placeIds }) =>
    placeIds
      .filter((placeId) => !knownIds.has(placeId))
      .map((placeId) => new InputError(filePath, `event ${id} links to unknown place ${placeId}`)),
  );
}

function findEmptyDays({ events }: EditorialContent, contentDirectory: string): InputError[] {
  const filesWithEvents = new Set(events.map(({ filePath }) => filePath));
  return DAY_FILES.map((dayFile) => path.join(contentDirectory, dayFile))
    .filter((filePath) => !filesWithEvents.has(filePath))
    .map((filePath) => new InputError(filePath, 'empty day: expected at least one event'));
}

/** Finds the faults that no single file shows. */
export function findContentFaults(content: EditorialContent, contentDirectory: string): InputError[] {
  return [
    ...findRepeatedValues(content),
    ...findUnknownProperties(content),
    ...findWrongDates(content),
    ...findUnknownPlaces(content),
    ...findEmptyDays(content, contentDirectory),
  ];
}
