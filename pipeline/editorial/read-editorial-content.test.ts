import { createEventEntry, createPlaceEntry, writeContentDirectory } from '@/dev/testing/pipeline-fixture';

import { readEditorialContent } from './read-editorial-content';

const PLACE_FILE = 'places/gyeongbuk/other.yaml';
const DAY_FILE = 'history/01/01-01.yaml';

function createPlaceWithText(language: string, text: object | undefined) {
  const place = createPlaceEntry(2);
  return { ...place, texts: { ...place.texts, [language]: text } };
}

it.each([
  ['texts.th: missing', createPlaceWithText('th', undefined)],
  [
    'texts.en.name: wrong script: Hangul',
    createPlaceWithText('en', { name: '송운사', description: 'A hall.' }),
  ],
  ['texts.th.description: wrong script', createPlaceWithText('th', { name: 'วัด', description: 'A hall.' })],
  [
    'texts.ja.description: wrong script',
    createPlaceWithText('ja', { name: '松雲寺', description: '这是古寺' }),
  ],
  ['Unrecognized key: "top100"', { ...createPlaceEntry(2), top100: true }],
  ['unknown worldHeritageId 5', { ...createPlaceEntry(2), worldHeritageId: 5 }],
])('names the place file and the cause: %s', (cause, place) => {
  expect(() => readEditorialContent(writeContentDirectory({ [PLACE_FILE]: place }))).toThrow(
    `${PLACE_FILE}: ${cause}`,
  );
});

it.each([
  ['0.source: missing', { source: undefined }],
  ['event 2000-event-0 links to unknown place tour-9', { placeIds: ['tour-9'] }],
  [
    'event 2000-event-0: lunarDate falls on 2000-2-5, not 2000-1-1',
    { lunarDate: { year: 2000, month: 1, day: 1 } },
  ],
  ['event 2000-event-0: expected calendar lunar for year 660', { year: 660 }],
])('names the day file and the cause: %s', (cause, fields) => {
  const directory = writeContentDirectory({ [DAY_FILE]: [{ ...createEventEntry(), ...fields }] });

  expect(() => readEditorialContent(directory)).toThrow(`${DAY_FILE}: ${cause}`);
});

it('names both files of a repeated text', () => {
  const directory = writeContentDirectory({
    [PLACE_FILE]: createPlaceWithText('vi', createPlaceEntry().texts.vi),
  });

  expect(() => readEditorialContent(directory)).toThrow(
    /temple\.yaml: repeated vi text, also in .*other\.yaml/,
  );
});

it('rejects a file for a day that does not exist', () => {
  const directory = writeContentDirectory({ 'history/02/02-30.yaml': [] });

  expect(() => readEditorialContent(directory)).toThrow('02-30.yaml: expected the path');
});

it('names the file of an empty day', () => {
  expect(() => readEditorialContent(writeContentDirectory({ [DAY_FILE]: [] }))).toThrow(
    `${DAY_FILE}: empty day`,
  );
});

it('keeps the events of a day in the order of its file', () => {
  const directory = writeContentDirectory({ [DAY_FILE]: [createEventEntry(900), createEventEntry(800)] });

  expect(readEditorialContent(directory).events.slice(0, 2)).toMatchObject([
    { id: '2000-event-900', month: 1, day: 1 },
    { id: '2000-event-800' },
  ]);
});
