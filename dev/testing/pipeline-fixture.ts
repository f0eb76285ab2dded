import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'yaml';

import { CONTENT_DIRECTORY } from '@/pipeline/default-directories';
import { DAY_FILES } from '@/pipeline/editorial/check-editorial-content';
import { readGlossary } from '@/pipeline/glossary/read-glossary';
import type { EditorialFacts, PositionedPlace, SourceRecord } from '@/pipeline/place-record';
import { classifyRecord } from '@/pipeline/stages/classify-records';
import { combineRecords } from '@/pipeline/stages/combine-records';
import { locateRecords } from '@/pipeline/stages/locate-records';

import { createTemporaryDirectory } from './temporary-directory';

const METERS_PER_DEGREE = 111_195;

export const glossary = readGlossary(CONTENT_DIRECTORY);

const editorialFacts: EditorialFacts = {
  region: 'gyeongbuk',
  category: 'history',
  placeType: 'temple',
  importance: 2,
};

/** Fields that turn a record into a row of the heritage register, or into an editorial temple. */
export const KHS = { source: 'khs', designation: 'treasure', categoryHint: 'history' } as const;
export const EDITORIAL = { source: 'editorial', editorial: editorialFacts } as const;

/** Returns the point `distanceM` north of the default position of a record. */
export function getPointAt(distanceM: number) {
  return { lat: 35.8 + distanceM / METERS_PER_DEGREE, lng: 129.2 };
}

export function createSourceRecord(name: string, fields: Partial<SourceRecord> = {}): SourceRecord {
  return {
    source: 'tour',
    name,
    qualifiers: [],
    address: '경상북도 경주시',
    coordinates: getPointAt(0),
    ...fields,
  };
}

export function createRecord(name: string, fields: Partial<SourceRecord> = {}) {
  return classifyRecord(locateRecords([createSourceRecord(name, fields)], glossary).accepted[0]!, glossary);
}

export function createMergedPlace(name: string, fields: Partial<SourceRecord> = {}) {
  return combineRecords([createRecord(name, fields)]) as PositionedPlace;
}

export function createFestivalFields(startDate: string, endDate = startDate) {
  return { typeHint: 'festival', festivalDates: { startDate, endDate } } as const;
}

export function writeFiles(
  files: Record<string, string | Uint8Array>,
  directory = createTemporaryDirectory(),
) {
  for (const [fileName, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, fileName)), { recursive: true });
    writeFileSync(path.join(directory, fileName), content);
  }
  return directory;
}

export function writeTemporaryFile(fileName: string, content: string | Uint8Array) {
  return path.join(writeFiles({ [fileName]: content }), fileName);
}

export function formatJsonLines(...rows: object[]) {
  return rows.map((row) => JSON.stringify(row)).join('\n');
}

const SENTENCES = {
  ko: '옛 절입니다',
  en: 'An old temple',
  ja: '古いお寺です',
  'zh-Hans': '这是古寺',
  es: 'Un templo',
  pt: 'Um templo',
  vi: 'Ngôi chùa cổ',
  th: 'วัดเก่า',
  id: 'Kuil tua',
};

function createTexts(nameField: string, proseField: string, serialNumber: number) {
  return Object.fromEntries(
    Object.entries(SENTENCES).map(([language, text]) => [
      language,
      { [nameField]: text, [proseField]: `${text} ${serialNumber}` },
    ]),
  );
}

export function createPlaceEntry(serialNumber = 1) {
  return {
    ...editorialFacts,
    ...getPointAt(0),
    id: `tour-${serialNumber}`,
    address: '경상북도 경주시 솔밭로 12',
    texts: createTexts('name', 'description', -serialNumber),
  };
}

export function createEventEntry(serialNumber = 0) {
  return {
    id: `2000-event-${serialNumber}`,
    year: 2000,
    calendar: 'gregorian',
    placeIds: ['tour-1'],
    source: { dataset: 'annals', reference: 'row-1' },
    texts: createTexts('title', 'summary', serialNumber),
  };
}

/** Writes valid content, one place and an event for each day, then `documents` over it. */
export function writeContentDirectory(documents: Record<string, unknown> = {}) {
  const allDocuments = {
    'world-heritage.yaml': [],
    'places/gyeongbuk/temple.yaml': createPlaceEntry(),
    ...Object.fromEntries(DAY_FILES.map((dayFile, index) => [dayFile, [createEventEntry(index)]])),
    ...documents,
  };
  const directory = writeFiles(
    Object.fromEntries(Object.entries(allDocuments).map(([name, value]) => [name, stringify(value)])),
  );
  cpSync(path.join(CONTENT_DIRECTORY, 'glossary'), path.join(directory, 'glossary'), { recursive: true });
  return directory;
}
