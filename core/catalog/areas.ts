import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS, REGIONS, type Region } from '@/core/geo/regions';
import type { Language } from '@/core/i18n/languages';

/** A region, city, county or district, with a centre to explore from. */
export type Area = Coordinates &
  Readonly<{
    /** A region code or a district id. */
    id: string;
    region: Region;
    /** Null for a whole region. */
    districtName: string | null;
  }>;

export async function listAreas(database: SqlDatabase, language: Language): Promise<Area[]> {
  const regions = REGIONS.map((region) => ({
    id: region,
    region,
    districtName: null,
    ...REGION_CENTERS[region],
  }));
  const districts = await database.listRows<Area>(sql`
    SELECT id, region, lat, lng, name AS districtName
    FROM districts JOIN district_names ON district_id = id AND language = ${language}`);
  return [...regions, ...districts];
}
