import sql from 'sql-template-tag';

import type { IsoDate } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';
import { getBoundsAround, type Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';

import { buildBoundsCondition } from './bounds-condition';
import type { Importance, PlaceType } from './place-attributes';
import { buildFestivalStatusCondition, buildFilterCondition, excludeEndedFestivals } from './place-filter';
import { buildNameExpression } from './place-summary';

export type AlertCandidate = Coordinates &
  Readonly<{
    id: string;
    importance: Importance;
    isUpcomingFestival: boolean;
    /** The ids that stand for the place in user data: its own, its nested items' and those merged into either. */
    storedIds: readonly string[];
  }>;

type CandidateRow = Omit<AlertCandidate, 'isUpcomingFestival' | 'storedIds'> & {
  upcoming: number | null;
  storedIdList: string;
};

type AlertCandidateRequest = Readonly<{ origin: Coordinates; radiusM: number; today: IsoDate }>;

/** Returns the top-level heritage sites, and the festivals that have not ended, in the bounding box of `radiusM`. */
export async function listAlertCandidates(
  database: SqlDatabase,
  { origin, radiusM, today }: AlertCandidateRequest,
): Promise<AlertCandidate[]> {
  const rows = await database.listRows<CandidateRow>(sql`
    SELECT id, lat, lng, importance, ${buildFestivalStatusCondition('upcoming', today)} AS upcoming,
      stored_ids AS storedIdList
    FROM alert_places AS places
    WHERE ${buildBoundsCondition(getBoundsAround(origin, radiusM))}
      AND ${buildFilterCondition({ festivals: excludeEndedFestivals(today) })}`);
  return rows.map(({ upcoming, storedIdList, ...row }) => ({
    ...row,
    isUpcomingFestival: upcoming === 1,
    storedIds: storedIdList.split(','),
  }));
}

type AlertSubject = Readonly<{ name: string; placeType: PlaceType }>;

/** Reads only what a notification shows, since a background run prepares every statement anew. */
export async function getAlertSubject(
  database: SqlDatabase,
  placeId: string,
  language: Language,
): Promise<AlertSubject> {
  const [subject] = await database.listRows<AlertSubject>(sql`
    SELECT ${buildNameExpression(language)} AS name, place_type AS placeType FROM places WHERE id = ${placeId}`);
  if (!subject) throw new Error(`Alert candidate ${placeId} is not in the catalog`);
  return subject;
}
