import { createFestivalFields, createRecord, KHS } from '@/dev/testing/pipeline-fixture';

const OBJECT = { ...KHS, typeHint: 'artifact' } as const;

it('adds the noun that defines an object', () => {
  const { latinName } = createRecord('송운잡고', { ...OBJECT, description: '시를 모아 엮은 책이다.' });
  expect(latinName).toBe('Songunjapgo Book');
});

it('adds the noun that defines a site', () => {
  expect(createRecord('소담', { description: '소담은 막걸리를 빚는 양조장이다.' }).latinName).toBe(
    'Sodam Brewery',
  );
});

it('ignores a noun that is not a predicate', () => {
  expect(createRecord('소담', { description: '양조장 옆에 있다.' }).latinName).toBe('Sodam');
});

it('ignores a definition after the second sentence', () => {
  const description = '경주에 있다. 봄에 연다. 옆 건물은 양조장이다.';
  expect(createRecord('소담', { description }).latinName).toBe('Sodam');
});

it.each([
  ['송운도', OBJECT, 'Songundo Painting'],
  ['송운제', createFestivalFields('2027-05-01'), 'Songunje Festival'],
])('translates the ending of %s by its place type', (name, fields, expected) => {
  expect(createRecord(name, fields).latinName).toBe(expected);
});

it('prefers the definition to the ending', () => {
  expect(createRecord('송운도', { ...OBJECT, description: '고을을 그린 지도이다.' }).latinName).toBe(
    'Songundo Map',
  );
});

it('falls back to the place type', () => {
  expect(createRecord('소담', { typeHint: 'gallery' }).latinName).toBe('Sodam Gallery');
});

it('adds nothing when a term of the name gives the place type', () => {
  const { latinName } = createRecord('갤러리 소담', { description: '주민을 위한 문화공간이다.' });
  expect(latinName).toBe('Gallery Sodam');
});
