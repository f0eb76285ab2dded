import {
  createFestivalFields,
  createMergedPlace,
  getPointAt,
  glossary,
} from '@/dev/testing/pipeline-fixture';
import type { MergedPlace } from '@/pipeline/place-record';
import type { TourTranslation } from '@/pipeline/sources/tour-translations';

import { joinTranslations } from './join-translations';

function listJoinedNames(places: MergedPlace[], fields: Partial<TourTranslation>) {
  const translations: TourTranslation[] = [
    { language: 'en', text: { name: 'Pine' }, coordinates: getPointAt(0), ...fields },
  ];
  const sources = { placeTranslations: translations, festivalTranslations: translations };
  return joinTranslations(places, sources, glossary).places.map((place) => place.tourTranslations?.en?.name);
}

it('joins a row to the namesake at its position', () => {
  const places = [
    createMergedPlace('송운사', { id: 'tour-1', coordinates: getPointAt(9_000) }),
    createMergedPlace('송운사'),
  ];

  expect(listJoinedNames(places, { koreanName: '경주 송운사' })).toEqual([undefined, 'Pine']);
});

it.each([
  ['a distant namesake', { koreanName: '송운사', coordinates: getPointAt(9_000) }],
  ['another name on the same point', { koreanName: '죽림사' }],
])('does not join %s', (_, fields) => {
  expect(listJoinedNames([createMergedPlace('송운사')], fields)).toEqual([undefined]);
});

it('joins a festival row by its dates and venue', () => {
  const festivals = [
    createMergedPlace('솔밭축제', createFestivalFields('2027-05-01')),
    createMergedPlace('대숲축제', createFestivalFields('2027-06-01')),
  ];

  expect(listJoinedNames(festivals, createFestivalFields('2027-05-01'))).toEqual(['Pine', undefined]);
});

it('joins nothing when two festivals share the dates and the venue', () => {
  const fields = createFestivalFields('2027-05-01');

  expect(
    listJoinedNames([createMergedPlace('솔밭축제', fields), createMergedPlace('대숲축제', fields)], fields),
  ).toEqual([undefined, undefined]);
});
