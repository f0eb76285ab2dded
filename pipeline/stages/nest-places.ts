import { groupBy, keyBy, maxBy, uniq } from 'es-toolkit';

import type { Replacements } from '@/pipeline/glossary/glossary';
import { normalizeName } from '@/pipeline/matching/name-key';
import {
  createNearbySearch,
  getLocalityKey,
  getSeparationM,
  isSameAddress,
} from '@/pipeline/matching/proximity';
import type { MergedPlace, PositionedPlace, StageResult } from '@/pipeline/place-record';

import { listRejections } from './filter-places';
import { findParent } from './find-parent';

const MAX_PART_DISTANCE_M = 1_000;
const MIN_VENUE_KEY_LENGTH = 4;

/** Follows parents to the top, so that a statue in a hall of a temple is listed under the temple. */
function findRoot(place: MergedPlace, parents: ReadonlyMap<MergedPlace, MergedPlace>): MergedPlace {
  const parent = parents.get(place);
  return parent ? findRoot(parent, parents) : place;
}

/** Many portal festivals have no point of their own, but name a venue that the catalog knows. */
function findVenue(festival: MergedPlace, districtPlaces: readonly MergedPlace[]): MergedPlace | undefined {
  const venue = normalizeName(festival.venue ?? '');
  const namedPlaces = districtPlaces.filter(
    ({ nameKey }) => nameKey.length >= MIN_VENUE_KEY_LENGTH && venue.includes(nameKey),
  );
  return (
    districtPlaces.find((place) => isSameAddress(place, festival)) ??
    maxBy(namedPlaces, ({ nameKey }) => nameKey.length)
  );
}

function createDistrictSearch(sites: readonly MergedPlace[]): (place: MergedPlace) => MergedPlace[] {
  const sitesByDistrictId = groupBy(sites, ({ district }) => district?.id ?? '');
  return ({ district }) => (district && sitesByDistrictId[district.id]) ?? [];
}

/** Geocoded points can be far off, so a designated item is also compared with the sites on its road. */
function createNeighborSearch(sites: readonly MergedPlace[]): (place: MergedPlace) => MergedPlace[] {
  const siteRecords = sites.flatMap((site) =>
    site.records.map((record) => ({
      site,
      coordinates: record.coordinates,
      localityKey: getLocalityKey(record),
    })),
  );
  const listNearbyRecords = createNearbySearch(siteRecords);
  const recordsByLocality = groupBy(siteRecords, ({ localityKey }) => localityKey ?? '');
  const listDistrictSites = createDistrictSearch(sites);

  return (place) => {
    if (!place.coordinates) return listDistrictSites(place);
    const localityKey = place.designation && getLocalityKey(place);
    const localRecords = (localityKey && recordsByLocality[localityKey]) || [];
    return uniq([...listNearbyRecords(place, MAX_PART_DISTANCE_M), ...localRecords].map(({ site }) => site));
  };
}

/**
 * Puts halls, pagodas and objects under the place that holds them, one level deep. Leaves out the objects that
 * no place holds and the places that have no position.
 * @param parentIds Parent ids by place id, for the parts that no rule finds.
 */
export function nestPlaces(
  places: readonly MergedPlace[],
  parentIds: Replacements,
): StageResult<PositionedPlace> {
  const sites = places.filter(({ coordinates, placeType }) => coordinates && placeType !== 'artifact');
  const sitesById = keyBy(sites, ({ id }) => id);
  const listNeighbors = createNeighborSearch(sites);
  const listDistrictSites = createDistrictSearch(sites);

  const parents = new Map<MergedPlace, MergedPlace>();
  for (const place of places.filter(({ editorial }) => !editorial)) {
    const parent = sitesById[parentIds[place.id] ?? ''] ?? findParent(place, listNeighbors(place));
    if (parent && findRoot(parent, parents) !== place) parents.set(place, parent);
  }

  const result: StageResult<PositionedPlace> = { accepted: [], rejections: [] };
  for (const place of places) {
    const root = findRoot(place, parents);
    const parentId = root === place ? undefined : root.id;
    const isNearRoot = root.records.some((record) => getSeparationM(place, record) <= MAX_PART_DISTANCE_M);
    const coordinates =
      (isNearRoot ? place : root).coordinates ??
      (place.festivalDates && findVenue(place, listDistrictSites(place))?.coordinates);

    if (!parentId && place.placeType === 'artifact') {
      result.rejections.push(...listRejections(place, 'object-without-public-holder'));
    } else if (coordinates) {
      result.accepted.push({ ...place, coordinates, parentId, region: root.region, district: root.district });
    } else {
      result.rejections.push(...listRejections(place, 'no-usable-coordinates'));
    }
  }
  return result;
}
