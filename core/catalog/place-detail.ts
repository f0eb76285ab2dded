import sql from 'sql-template-tag';

import type { Weekday } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import type { Era, PetPolicy, Publisher } from './place-attributes';
import { resolvePlaceId } from './place-redirects';
import { listPlacesByIds } from './place-summary';
import { attachPlaceTexts, type PlaceWithTexts } from './place-texts';

/** Practical facts. The texts are in Korean, as published. */
export type VisitorFacts = Readonly<{
  hours: string | null;
  closingDays: string | null;
  /** Empty unless the source states a clear weekly closing day. */
  closedWeekdays: readonly Weekday[];
  fee: string | null;
  parking: string | null;
  phone: string | null;
  petPolicy: PetPolicy;
  petConditions: string | null;
}>;

type PlaceAttributes = Readonly<{
  era: Era | null;
  /** The name of the World Heritage property that includes the place. */
  worldHeritageName: string | null;
  isTop100: boolean;
  website: string | null;
  publishers: readonly Publisher[];
}>;

export type PlaceDetail = PlaceWithTexts &
  PlaceAttributes &
  Readonly<{
    parent: PlaceWithTexts | null;
    /** For a nested item, those of `parent`. */
    visitorFacts: VisitorFacts;
  }>;

type AttributeRow = Omit<PlaceAttributes, 'isTop100' | 'publishers'> & {
  isTop100: number;
  publishers: string;
};
type VisitorFactRow = Omit<VisitorFacts, 'closedWeekdays'> & { closedWeekdays: string };

async function readAttributes(
  database: SqlDatabase,
  placeId: string,
  language: Language,
): Promise<PlaceAttributes> {
  const [row] = await database.listRows<AttributeRow>(sql`
    SELECT places.era, places.is_top_100 AS isTop100, place_details.publishers,
      COALESCE(places.website, parent.website) AS website,
      (SELECT name FROM world_heritage_names
        WHERE world_heritage_id = places.world_heritage_id AND language = ${language}) AS worldHeritageName
    FROM places
    JOIN place_details ON place_details.place_id = places.id
    LEFT JOIN places AS parent ON parent.id = places.parent_id
    WHERE places.id = ${placeId}`);
  if (!row) throw new Error(`place_details has no row for place_id ${placeId}`);
  return { ...row, isTop100: row.isTop100 === 1, publishers: JSON.parse(row.publishers) };
}

async function readVisitorFacts(database: SqlDatabase, placeId: string): Promise<VisitorFacts> {
  const [row] = await database.listRows<VisitorFactRow>(sql`
    SELECT hours, closing_days AS closingDays, closed_weekdays AS closedWeekdays, fee, parking, phone,
      pet_policy AS petPolicy, pet_conditions AS petConditions
    FROM place_details WHERE place_id = ${placeId}`);
  if (!row) throw new Error(`place_details has no row for place_id ${placeId}`);
  return { ...row, closedWeekdays: JSON.parse(row.closedWeekdays) };
}

async function findPlace(
  database: SqlDatabase,
  placeId: string | null,
  language: Language,
): Promise<PlaceWithTexts | null> {
  if (placeId === null) return null;
  const [summary] = await listPlacesByIds(database, [placeId], language);
  return summary ? attachPlaceTexts(database, summary, language) : null;
}

/** Follows a merged `placeId`. Returns null when the catalog does not hold the place. */
export async function findPlaceDetail(
  database: SqlDatabase,
  placeId: string,
  language: Language,
): Promise<PlaceDetail | null> {
  const place = await findPlace(database, await resolvePlaceId(database, placeId), language);
  if (!place) return null;
  return {
    ...place,
    ...(await readAttributes(database, place.id, language)),
    parent: await findPlace(database, place.parentId, language),
    visitorFacts: await readVisitorFacts(database, place.parentId ?? place.id),
  };
}
