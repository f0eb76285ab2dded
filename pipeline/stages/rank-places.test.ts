import { createMergedPlace, EDITORIAL, getPointAt, glossary } from '@/dev/testing/pipeline-fixture';

import { rankPlaces } from './rank-places';

const market = createMergedPlace('솔밭시장');
const currentEntry = { edition: '2025-2026', region: '경북', name: '경주 솔밭시장' };

it('marks the Top 100 place in the listed region, not its namesake', () => {
  const namesake = createMergedPlace('솔밭시장', { address: '충북 청주시' });

  const { places } = rankPlaces(
    [namesake, market],
    { top100Entries: [{ ...currentEntry, name: '솔밭시장' }], visitorRanks: [] },
    glossary,
  );

  expect(places).toMatchObject([
    { isTop100: false, importance: 1 },
    { isTop100: true, importance: 3 },
  ]);
});

it('marks only the current edition and reports its unmatched names', () => {
  const top100Entries = [
    { ...currentEntry, name: '대숲길' },
    { ...currentEntry, edition: '2023-2024' },
  ];

  expect(rankPlaces([market], { top100Entries, visitorRanks: [] }, glossary)).toMatchObject({
    places: [{ isTop100: false }],
    unmatchedTop100Names: ['대숲길'],
  });
});

it('raises the most visited place of a district', () => {
  const visitorRanks = [{ name: '솔밭시장', kind: '시장', rank: 1, coordinates: getPointAt(100) }];

  expect(rankPlaces([market], { top100Entries: [], visitorRanks }, glossary).places).toMatchObject([
    { importance: 2 },
  ]);
});

it('keeps the importance that an editor chose', () => {
  const { places } = rankPlaces(
    [createMergedPlace('솔밭시장', EDITORIAL)],
    { top100Entries: [currentEntry], visitorRanks: [] },
    glossary,
  );

  expect(places).toMatchObject([{ isTop100: true, importance: 2 }]);
});
