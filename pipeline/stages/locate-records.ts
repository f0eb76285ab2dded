import { createHash } from 'node:crypto';

import { compact, memoize } from 'es-toolkit';

import type { Coordinates } from '@/core/geo/coordinates';
import { parseAddress, type ParsedAddress } from '@/pipeline/fields/parse-address';
import type { District, Glossary } from '@/pipeline/glossary/glossary';
import { normalizeName } from '@/pipeline/matching/name-key';
import type { LocatedRecord, SourceRecord, StageResult } from '@/pipeline/place-record';
import type { DistrictLookup } from '@/pipeline/sources/district-boundaries';

/** Beaches and islets lie just outside the simplified boundaries, so the search widens until it finds land. */
const DISTRICT_SEARCH_RADII_M = [0, 1_000, 10_000];

/** A point further than this from the district of its address was geocoded to the wrong town. */
const MAX_DISTRICT_DISTANCE_M = 5_000;
const ID_HASH_LENGTH = 12;

/** Depends on no row order and on no date, and for a festival not on its venue, which changes. */
function createRecordId(record: SourceRecord, address: ParsedAddress): string {
  const locality = record.typeHint === 'festival' ? undefined : address.localities.at(-1);
  const identity = [normalizeName(record.name), address.district?.id ?? address.region, locality].join('|');
  return `${record.source}-${createHash('sha256').update(identity).digest('hex').slice(0, ID_HASH_LENGTH)}`;
}

/** Gives each record an id, a region and a district, and discards a point that contradicts the address. */
export function locateRecords(
  records: readonly SourceRecord[],
  glossary: Glossary,
  listDistrictsNear: DistrictLookup = () => [],
): StageResult<LocatedRecord> {
  const parseDistrict = memoize((name: string) => parseAddress(name, glossary).district);

  function listDistricts(point: Coordinates | undefined, radiusM: number): District[] {
    return point ? compact(listDistrictsNear(point, radiusM).map((name) => parseDistrict(name))) : [];
  }

  function findNearestDistrict(point: Coordinates | undefined): District | undefined {
    for (const radiusM of DISTRICT_SEARCH_RADII_M) {
      const [district] = listDistricts(point, radiusM);
      if (district) return district;
    }
    return undefined;
  }

  function isFarFromDistrict(point: Coordinates | undefined, district: District): boolean {
    if (listDistricts(point, 0).includes(district)) return false;
    const nearbyDistricts = listDistricts(point, MAX_DISTRICT_DISTANCE_M);
    return nearbyDistricts.length > 0 && !nearbyDistricts.includes(district);
  }

  const result: StageResult<LocatedRecord> = { accepted: [], rejections: [] };
  for (const record of records) {
    const address = parseAddress(record.address, glossary);
    const district = address.district ?? findNearestDistrict(record.coordinates);
    const region = record.editorial?.region ?? district?.region ?? address.region;
    if (!region) {
      result.rejections.push({ reason: 'unknown-region', record });
      continue;
    }
    const location = { ...address, region, district };
    const isMisplaced =
      !record.editorial && address.district && isFarFromDistrict(record.coordinates, address.district);
    result.accepted.push({
      ...record,
      ...location,
      id: record.id ?? createRecordId(record, location),
      coordinates: isMisplaced ? undefined : record.coordinates,
    });
  }
  return result;
}
