import { groupBy, isEqual, sortBy } from 'es-toolkit';

import type { Glossary } from '@/pipeline/glossary/glossary';
import { normalizeName } from '@/pipeline/matching/name-key';
import { createNameSearch } from '@/pipeline/matching/name-search';
import { createNearbySearch, getSeparationM } from '@/pipeline/matching/proximity';
import type { MergedPlace } from '@/pipeline/place-record';
import type { Sources } from '@/pipeline/sources/read-sources';
import type { TourTranslation } from '@/pipeline/sources/tour-translations';

import { combineTexts } from './combine-records';

const MAX_PLACE_DISTANCE_M = 3_000;
const MAX_VENUE_DISTANCE_M = 300;

type TranslationLink = { placeId: string; translation: TourTranslation; isExactName?: boolean };

function linkPlaces(
  places: readonly MergedPlace[],
  translations: readonly TourTranslation[],
  glossary: Glossary,
): TranslationLink[] {
  const listPlacesNamed = createNameSearch(places, glossary);
  return translations.flatMap((translation) => {
    const { koreanName = '' } = translation;
    const measureDistanceM = ({ records }: MergedPlace): number =>
      Math.min(...records.map((record) => getSeparationM(record, translation)));
    const [place] = sortBy(listPlacesNamed(koreanName), [measureDistanceM]);
    if (!place || measureDistanceM(place) > MAX_PLACE_DISTANCE_M) return [];
    return {
      placeId: place.id,
      translation,
      isExactName: normalizeName(place.name) === normalizeName(koreanName),
    };
  });
}

/** One venue hosts many festivals, so a row joins only when its dates or its photo single one out. */
function linkFestivals(
  festivals: readonly MergedPlace[],
  translations: readonly TourTranslation[],
): TranslationLink[] {
  const editions = festivals.flatMap(({ id, records }) =>
    records.filter(({ source }) => source === 'tour').map((record) => ({ ...record, placeId: id })),
  );
  const listNearbyEditions = createNearbySearch(editions);
  const listNearbyTranslations = createNearbySearch(translations);

  return translations.flatMap((translation) => {
    const { imageUrl, festivalDates, language } = translation;
    const nearbyEditions = listNearbyEditions(translation, MAX_VENUE_DISTANCE_M);
    const hasRival = listNearbyTranslations(translation, MAX_VENUE_DISTANCE_M).some(
      (other) =>
        other !== translation && other.language === language && isEqual(other.festivalDates, festivalDates),
    );
    const photoMatches = nearbyEditions.filter((edition) => imageUrl && edition.imageUrl === imageUrl);
    const dateMatches = nearbyEditions.filter(
      (edition) => festivalDates && !hasRival && isEqual(edition.festivalDates, festivalDates),
    );
    const [edition] = [photoMatches, dateMatches].find((matches) => matches.length === 1) ?? [];
    return edition ? { placeId: edition.placeId, translation } : [];
  });
}

/** Attaches the foreign-language TourAPI rows. A row without one clear match is left out. */
export function joinTranslations(
  places: readonly MergedPlace[],
  { placeTranslations, festivalTranslations }: Pick<Sources, 'placeTranslations' | 'festivalTranslations'>,
  glossary: Glossary,
): { places: MergedPlace[]; unmatchedRowCount: number } {
  const links = [
    ...linkPlaces(
      places.filter(({ placeType }) => placeType !== 'festival'),
      placeTranslations,
      glossary,
    ),
    ...linkFestivals(
      places.filter(({ placeType }) => placeType === 'festival'),
      festivalTranslations,
    ),
  ];
  const linksByPlaceId = groupBy(
    sortBy(links, [({ isExactName }) => !isExactName]),
    ({ placeId }) => placeId,
  );
  return {
    places: places.map((place) => {
      const textSets = linksByPlaceId[place.id]?.map(({ translation }) => ({
        [translation.language]: translation.text,
      }));
      return textSets ? { ...place, tourTranslations: combineTexts(textSets) } : place;
    }),
    unmatchedRowCount: placeTranslations.length + festivalTranslations.length - links.length,
  };
}
