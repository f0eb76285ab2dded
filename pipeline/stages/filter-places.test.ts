import { createMergedPlace, EDITORIAL, KHS } from '@/dev/testing/pipeline-fixture';

import { filterPlaces } from './filter-places';

it.each([
  ['송운도서관', {}, 'not-a-sight'],
  ['송운한의원', {}, 'not-a-sight'],
  ['', {}, 'no-readable-name'],
  ['송운사', { id: 'tour-1/2' }, 'invalid-id'],
  ['송운누리', { isFacility: true }, 'not-a-sight'],
  ['송운농악', { ...KHS, isIntangible: true }, 'intangible'],
  ['솔밭축제', { typeHint: 'festival' }, 'invalid-dates'],
] as const)('rejects %s', (name, fields, reason) => {
  expect(filterPlaces([createMergedPlace(name, fields)])).toMatchObject({
    accepted: [],
    rejections: [{ reason }],
  });
});

it.each([
  ['is designated', createMergedPlace('송운도서관', KHS)],
  ['is editorial', createMergedPlace('송운도서관', EDITORIAL)],
  [
    'the tourism office translated',
    { ...createMergedPlace('송운도서관'), tourTranslations: { en: { name: 'Pine Library' } } },
  ],
])('keeps a library that %s', (_, place) => {
  expect(filterPlaces([place]).accepted).toHaveLength(1);
});
