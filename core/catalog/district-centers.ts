import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import type { Region } from '@/core/geo/regions';
import type { Language } from '@/core/i18n/languages';

type DistrictCenter = Coordinates & Readonly<{ id: string; name: string; region: Region }>;

export function listDistrictCenters(database: SqlDatabase, language: Language): Promise<DistrictCenter[]> {
  return database.listRows<DistrictCenter>(sql`
    SELECT id, name, region, lat, lng
    FROM districts JOIN district_names ON district_id = id AND language = ${language}`);
}
