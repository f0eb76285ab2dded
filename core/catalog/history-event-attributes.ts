/** `lunar` marks an event before the year 1000, which keeps its recorded lunar month and day. */
export type HistoryCalendar = 'gregorian' | 'lunar';

export type LunarDate = Readonly<{ year: number; month: number; day: number; isLeapMonth: boolean }>;

/** Where the date of an event was read. */
export const HISTORY_DATASETS = [
  'annals',
  'kowiki-article',
  'kowiki-day-page',
  'enwiki-day-page',
  'wikidata',
  'khs',
  'tourapi',
  'web',
] as const;

export type HistoryDataset = (typeof HISTORY_DATASETS)[number];
