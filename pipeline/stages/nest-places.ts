import { groupBy, uniq } from 'es-toolkit';

import { normalizeName } from '@/pipeline/matching/name-key';
import {
  createNearbySearch,
  getSeparationM,
  isSameAddress,
  isSameLocality,
} from '@/pipeline/matching/proximity';
import type { MergedPlace, PositionedPlace, StageResult } from '@/pipeline/place-record';

import { listRejections } from './filter-places';
import { findParent, MAX_PART_DISTANCE_M } from './find-parent';

/** Follows parents to the top, so that a statue in a hall of a temple is listed under the temple. */
function findRoot(place: MergedPlace, parents: ReadonlyMap<MergedPlace, MergedPlace>): MergedPlace {
  const parent = parents.get(place);
  return parent ? findRoot(parent, parents) : place;
}

/** Many portal festivals have no point of their own, but name a venue that the catalog knows. */
function findVenue(festival: MergedPlace, districtPlaces: readonly MergedPlace[]): MergedPlace | undefined {
  const venueName = normalizeName(festival.venue ?? '').replace(/일[원대]$/, '');
  return districtPlaces.find(({ records }) =>
    records.some(
      (record) =>
        isSameAddress(record, festival) || [record.nameKey, normalizeName(record.name)].includes(venueName),
    ),
  );
}

/**
 * Puts halls, pagodas and objects under the place that holds them, one level deep. Leaves out the objects that
 * no place holds and the places that have no position.
 */
export function nestPlaces(places: readonly MergedPlace[]): StageResult<PositionedPlace> {
  const sites = places.filter(({ coordinates, placeType }) => coordinates && placeType !== 'artifact');
  const listNearbySites = createNearbySearch(sites);
  const sitesByDistrictId = groupBy(sites, ({ district }) => district?.id ?? '');
  const listDistrictSites = ({ district }: MergedPlace): MergedPlace[] =>
    (district && sitesByDistrictId[district.id]) ?? [];

  const parents = new Map<MergedPlace, MergedPlace>();
  for (const place of places) {
    const sitesOfSameLocality = place.designation
      ? listDistrictSites(place).filter(
          ({ records }) => !place.coordinates || records.some((record) => isSameLocality(record, place)),
        )
      : [];
    const parent = findParent(
      place,
      uniq([...listNearbySites(place, MAX_PART_DISTANCE_M), ...sitesOfSameLocality]),
    );
    if (parent && findRoot(parent, parents) !== place) parents.set(place, parent);
  }

  const result: StageResult<PositionedPlace> = { accepted: [], rejections: [] };
  for (const place of places) {
    const root = findRoot(place, parents);
    const parentId = root === place ? undefined : root.id;
    const positionSource = getSeparationM(place, root) <= MAX_PART_DISTANCE_M ? place : root;
    const coordinates =
      positionSource.coordinates ??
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
