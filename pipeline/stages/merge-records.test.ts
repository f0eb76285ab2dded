import {
  createFestivalFields,
  createRecord,
  EDITORIAL,
  getPointAt,
  KHS,
} from '@/dev/testing/pipeline-fixture';
import type { ClassifiedRecord } from '@/pipeline/place-record';

import { mergeRecords } from './merge-records';

function mergeAll(...records: ClassifiedRecord[]) {
  return mergeRecords(records, {});
}

describe('places', () => {
  it('merges names that differ by a city prefix, under the TourAPI id', () => {
    const places = mergeAll(
      createRecord('경주 송운 서원', { ...KHS, coordinates: getPointAt(400) }),
      createRecord('송운서원', { id: 'tour-1' }),
    );

    expect(places).toMatchObject([{ id: 'tour-1', name: '송운서원', designation: 'treasure' }]);
  });

  it('keeps the oldest id of two duplicate rows', () => {
    expect(
      mergeAll(createRecord('송운해변', { id: 'tour-10' }), createRecord('송운해수욕장', { id: 'tour-9' })),
    ).toMatchObject([{ id: 'tour-9' }]);
  });

  it('merges a longer wording from another source at the same spot', () => {
    expect(
      mergeAll(createRecord('송운미술관'), createRecord('송운시립미술관', { source: 'museum' })),
    ).toHaveLength(1);
  });

  it('keeps namesakes in different towns apart', () => {
    const namesake = createRecord('송운사', { address: '경북 포항시', coordinates: getPointAt(20_000) });

    expect(mergeAll(createRecord('송운사'), namesake)).toHaveLength(2);
  });

  it.each([
    ['송운서원', '죽림서원'],
    ['송운사', '송운사 대웅전'],
    ['경주대교', '경북대교'],
  ])('keeps %s and %s apart on one point', (name, otherName) => {
    expect(mergeAll(createRecord(name), createRecord(otherName, KHS))).toHaveLength(2);
  });

  it('keeps two copies of a book in one museum apart', () => {
    expect(
      mergeAll(
        createRecord('송운일기', { ...KHS, id: 'khs-1' }),
        createRecord('송운일기', { ...KHS, id: 'khs-2' }),
      ),
    ).toHaveLength(2);
  });

  it('takes the highest designation and fills visitor information from every source', () => {
    const places = mergeAll(
      createRecord('송운서원', { visitorInformation: { hours: '09:00~18:00', fee: undefined } }),
      createRecord('송운서원', {
        source: 'local',
        designation: 'local-heritage',
        visitorInformation: { hours: '상시', fee: '무료' },
      }),
      createRecord('송운서원', KHS),
    );

    expect(places).toMatchObject([
      { designation: 'treasure', visitorInformation: { hours: '09:00~18:00', fee: '무료' } },
    ]);
  });

  it('does not attach the pet conditions of a source that disagrees on the policy', () => {
    const [place] = mergeAll(
      createRecord('송운공원', { petRules: { policy: 'not-allowed' } }),
      createRecord('송운공원', { source: 'pet', petRules: { policy: 'allowed', conditions: '목줄' } }),
    );

    expect(place?.petRules).toEqual({ policy: 'not-allowed' });
  });

  it('merges a listed duplicate whatever its name', () => {
    const records = [createRecord('송운서원', { id: 'tour-2' }), createRecord('죽림서원', { id: 'tour-1' })];

    expect(mergeRecords(records, { 'tour-1': 'tour-2' })).toMatchObject([{ id: 'tour-2' }]);
  });
});

describe('editorial places', () => {
  it('keeps its id and name, and absorbs the duplicates of its source row', () => {
    const places = mergeAll(
      createRecord('죽림서원', { id: 'tour-1' }),
      createRecord('경주 죽림서원', { ...KHS, id: 'khs-1' }),
      createRecord('송운사', { ...EDITORIAL, id: 'khs-1' }),
    );

    expect(places).toMatchObject([{ id: 'khs-1', name: '송운사', placeType: 'temple' }]);
  });

  it('is never merged into another editorial place', () => {
    const records = ['tour-1', 'tour-2'].map((id) => createRecord('송운사', { ...EDITORIAL, id }));

    expect(mergeRecords(records, { 'tour-1': 'tour-2' })).toHaveLength(2);
  });
});

describe('festivals', () => {
  const tourEdition = createRecord('경주 솔밭축제', { id: 'tour-1', ...createFestivalFields('2026-05-01') });

  function createPortalEdition(startDate: string, name = '솔밭 페스티벌') {
    return createRecord(name, {
      source: 'festival',
      coordinates: undefined,
      ...createFestivalFields(startDate),
    });
  }

  it('takes a later published edition under the same id', () => {
    expect(mergeAll(tourEdition, createPortalEdition('2027-04-30'))).toMatchObject([
      { id: 'tour-1', festivalDates: { startDate: '2027-04-30' } },
    ]);
  });

  it.each(['2025-05-01', '2026-05-08'])('keeps the trusted dates against a row of %s', (startDate) => {
    expect(mergeAll(tourEdition, createPortalEdition(startDate))).toMatchObject([
      { festivalDates: { startDate: '2026-05-01' } },
    ]);
  });

  it('keeps its id when the portal adds an edition', () => {
    const firstEdition = createPortalEdition('2025-05-01');

    expect(mergeAll(createPortalEdition('2026-05-01'), firstEdition)).toMatchObject([
      { id: firstEdition.id },
    ]);
  });

  it('keeps a similar name in another season apart', () => {
    expect(mergeAll(tourEdition, createPortalEdition('2026-12-01', '솔밭 겨울 축제'))).toHaveLength(2);
  });
});
