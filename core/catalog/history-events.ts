import sql, { type Sql } from 'sql-template-tag';

import { parseMonthDay, type MonthDay } from '@/core/calendar/month-day';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import type { HistoryCalendar, HistoryDataset, LunarDate } from './history-event-attributes';
import { queryPlaceSummaries, type PlaceSummary } from './place-summary';

export type HistoryEvent = Readonly<{
  id: string;
  year: number;
  monthDay: MonthDay;
  calendar: HistoryCalendar;
  /** The recorded date of an event whose `year` and `monthDay` were converted to the Gregorian calendar. */
  lunarDate: LunarDate | null;
  title: string;
  summary: string;
  sourceDataset: HistoryDataset;
  sourceReference: string;
}>;

export type HistoryEventWithPlaces = HistoryEvent & Readonly<{ places: readonly PlaceSummary[] }>;

type EventRow = Omit<HistoryEvent, 'lunarDate'> & { lunarDateJson: string | null };

const IS_FIRST_OF_DAY = sql`sort_index IN (SELECT min(sort_index) FROM history_events GROUP BY month, day)`;

/** The pipeline writes every event in all ten languages, so no fallback applies. */
async function queryEvents(database: SqlDatabase, language: Language, clauses: Sql): Promise<HistoryEvent[]> {
  const rows = await database.listRows<EventRow>(sql`
    SELECT id, year, printf('%02d-%02d', month, day) AS monthDay, calendar, lunar_date AS lunarDateJson,
      title, summary, source_dataset AS sourceDataset, source_reference AS sourceReference
    FROM history_events JOIN history_event_texts ON event_id = id AND language = ${language}
    ${clauses}`);
  return rows.map(({ lunarDateJson, ...row }) => ({
    ...row,
    lunarDate: lunarDateJson === null ? null : JSON.parse(lunarDateJson),
  }));
}

function listEventPlaces(
  database: SqlDatabase,
  eventId: string,
  language: Language,
): Promise<PlaceSummary[]> {
  return queryPlaceSummaries(
    database,
    language,
    sql`JOIN history_event_places AS links ON links.place_id = places.id
      WHERE links.event_id = ${eventId} ORDER BY links.rowid`,
  );
}

/** Returns the events of `monthDay`, the most notable first. */
export async function listDayEvents(
  database: SqlDatabase,
  monthDay: MonthDay,
  language: Language,
): Promise<HistoryEventWithPlaces[]> {
  const { month, day } = parseMonthDay(monthDay);
  const events = await queryEvents(
    database,
    language,
    sql`WHERE month = ${month} AND day = ${day} ORDER BY sort_index`,
  );
  return Promise.all(
    events.map(async (event) => ({ ...event, places: await listEventPlaces(database, event.id, language) })),
  );
}

/** Returns the events linked to `placeId` or to an item nested in it, the oldest first. */
export function listPlaceEvents(
  database: SqlDatabase,
  placeId: string,
  language: Language,
): Promise<HistoryEvent[]> {
  return queryEvents(
    database,
    language,
    sql`WHERE id IN (
        SELECT links.event_id FROM history_event_places AS links JOIN places ON places.id = links.place_id
        WHERE places.id = ${placeId} OR places.parent_id = ${placeId})
      ORDER BY year, month, day`,
  );
}

/** Returns the most notable event of each day of the year. */
export function listFirstEvents(database: SqlDatabase, language: Language): Promise<HistoryEvent[]> {
  return queryEvents(database, language, sql`WHERE ${IS_FIRST_OF_DAY}`);
}

/** Returns the most notable event of the next `limit` days that have one, wrapping at the end of the year. */
export function listFollowingEvents(
  database: SqlDatabase,
  { monthDay, language, limit }: Readonly<{ monthDay: MonthDay; language: Language; limit: number }>,
): Promise<HistoryEvent[]> {
  const { month, day } = parseMonthDay(monthDay);
  return queryEvents(
    database,
    language,
    sql`WHERE ${IS_FIRST_OF_DAY} AND (month, day) != (${month}, ${day})
        ORDER BY (month, day) < (${month}, ${day}), month, day LIMIT ${limit}`,
  );
}
