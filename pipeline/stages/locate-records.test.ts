import { createSourceRecord, glossary } from '@/dev/testing/pipeline-fixture';

import { locateRecords } from './locate-records';

it('finds the district of an islet that lies just outside the boundaries', () => {
  const islet = createSourceRecord('솔섬', { address: '' });

  const { accepted } = locateRecords([islet], glossary, (_, radiusM) =>
    radiusM > 0 ? ['경상북도 포항시남구'] : [],
  );

  expect(accepted).toMatchObject([{ region: 'gyeongbuk', district: { id: 'gyeongbuk-pohang' } }]);
});

it('discards a point that lies far from the district of the address', () => {
  const { accepted } = locateRecords([createSourceRecord('송운사')], glossary, () => ['서울특별시 중구']);

  expect(accepted).toMatchObject([{ region: 'gyeongbuk', coordinates: undefined }]);
});

it('rejects a record that neither its address nor its point locates', () => {
  const { rejections } = locateRecords([createSourceRecord('송운사', { address: '' })], glossary);

  expect(rejections).toMatchObject([{ reason: 'unknown-region' }]);
});

it('derives an id that survives a renamed region and respacing, and differs between villages', () => {
  const records = [
    createSourceRecord('송운 서당', { source: 'local', address: '전라남도 담양군 고서면 산덕리 1' }),
    createSourceRecord('송운서당', { source: 'local', address: '전남광주통합특별시 담양군 고서면 산덕리 1' }),
    createSourceRecord('송운서당', { source: 'local', address: '전라남도 담양군 고서면 교산리 1' }),
  ];

  const [id, respelledId, namesakeId] = locateRecords(records, glossary).accepted.map((record) => record.id);

  expect(id).toMatch(/^local-[0-9a-f]{12}$/);
  expect(respelledId).toBe(id);
  expect(namesakeId).not.toBe(id);
});
