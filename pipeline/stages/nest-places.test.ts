import {
  createFestivalFields,
  createMergedPlace,
  EDITORIAL,
  getPointAt,
  KHS,
} from '@/dev/testing/pipeline-fixture';
import type { SourceRecord } from '@/pipeline/place-record';

import { assignWorldHeritage } from './assign-world-heritage';
import { nestPlaces } from './nest-places';

const temple = createMergedPlace('송운사', { id: 'tour-1', address: '경북 경주시 솔밭로 1' });
const museum = createMergedPlace('죽림박물관', { id: 'tour-2', coordinates: getPointAt(600) });

function nestItem(name: string, fields: Partial<SourceRecord>) {
  const { accepted, rejections } = nestPlaces([temple, museum, createMergedPlace(name, fields)], {});
  return { ...accepted[2], reason: rejections[0]?.reason };
}

it('nests a pagoda under the temple that it is named after, at its own point', () => {
  const coordinates = getPointAt(300);

  expect(nestItem('경주 송운사 삼층석탑', { ...KHS, coordinates })).toMatchObject({
    parentId: 'tour-1',
    coordinates,
  });
});

it('nests an object under the museum in its address rather than the temple in its name', () => {
  expect(
    nestItem('송운사 동종', { ...KHS, address: '경북 경주시 대숲로 9 (죽림동, 죽림박물관)' }).parentId,
  ).toBe('tour-2');
});

it('nests a designated stone in a temple yard whatever its name', () => {
  expect(
    nestItem('죽림리 석등', { ...KHS, address: '경북 경주시 죽림리 5', coordinates: getPointAt(50) })
      .parentId,
  ).toBe('tour-1');
});

it('moves a badly geocoded hall to its temple', () => {
  const hall = nestItem('송운사 대웅전', { ...KHS, address: temple.address, coordinates: getPointAt(4_000) });

  expect(hall).toMatchObject({ parentId: 'tour-1', coordinates: temple.coordinates });
});

it.each([
  ['a valley named after the temple', '송운사계곡', {}],
  ['a hall of a distant namesake', '송운사 대웅전', { ...KHS, coordinates: getPointAt(9_000) }],
  ['an editorial place', '송운사 대웅전', EDITORIAL],
])('leaves %s at the top level', (_, name, fields) => {
  expect(nestItem(name, fields)).toMatchObject({ name, parentId: undefined });
});

it.each(['경북 경주시', '경북 경주시 솔밭로 3 솔밭아파트 101동 202호'])(
  'drops an object held at %s',
  (address) => {
    expect(nestItem('죽림일기', { ...KHS, address }).reason).toBe('object-without-public-holder');
  },
);

it('drops a place without a position', () => {
  expect(nestItem('죽림공원', { coordinates: undefined }).reason).toBe('no-usable-coordinates');
});

it('puts a festival without a point at its venue', () => {
  const festival = nestItem('대숲축제', {
    ...createFestivalFields('2027-05-01'),
    coordinates: undefined,
    venue: '죽림박물관 앞마당',
  });

  expect(festival).toMatchObject({ parentId: undefined, coordinates: museum.coordinates });
});

it('nests one level deep', () => {
  const hermitage = createMergedPlace('죽림암', { id: 'tour-3', typeHint: 'temple' });

  const { accepted } = nestPlaces([createMergedPlace('죽림암 동종', KHS), hermitage, temple], {
    'tour-3': 'tour-1',
  });

  expect(accepted.map(({ parentId }) => parentId)).toEqual(['tour-1', 'tour-1', undefined]);
});

it('moves the World Heritage id of a hall to its temple', () => {
  const { accepted } = nestPlaces(
    [temple, createMergedPlace('송운사 대웅전', { ...KHS, worldHeritageId: 1562 })],
    {},
  );

  expect(assignWorldHeritage(accepted).map(({ worldHeritageId }) => worldHeritageId)).toEqual([
    1562,
    undefined,
  ]);
});
