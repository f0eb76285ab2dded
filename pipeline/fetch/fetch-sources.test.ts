import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import {
  FAKE_SERVICE_KEY,
  startFakePublisherApi,
  type FakePublisherApi,
  type PublisherEntry,
} from '@/dev/testing/fake-publisher-api';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';
import { readSources } from '@/pipeline/sources/read-sources';

import type { PublisherRecord } from './dataset';
import { fetchSources, type FetchOptions } from './fetch-sources';
import { replaceFile } from './record-file';

const PLACES_FILE = 'tourapi/places.ko.jsonl';
const HERITAGE_FILE = 'khs/heritage.jsonl';

let api: FakePublisherApi;
let sourceDirectory: string;

beforeEach(async () => {
  api = await startFakePublisherApi();
  sourceDirectory = createTemporaryDirectory();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await api.close();
});

function createSight(id: number, fields: PublisherRecord = {}): PublisherEntry {
  return {
    item: {
      contentid: `${id}`,
      contenttypeid: '12',
      title: `명소 ${id}`,
      modifiedtime: '20260101000000',
      ...fields,
    },
    details: { overview: `설명 ${id}` },
  };
}

function createHeritageItem(id: number, fields: PublisherRecord = {}): PublisherEntry {
  const codes = { ccbaCpno: `${id}`, ccbaKdcd: '13', ccbaCtcd: '11', ccbaAsno: `000${id}0000` };
  return {
    item: {
      ...codes,
      ccmaName: '사적',
      ccbaMnm1: '옛 성문',
      longitude: '127.10',
      latitude: '37.5',
      ccbaCncl: 'N',
      ...fields,
    },
    details: { content: `해설 ${id}`, ccbaPoss: '홍길동' },
  };
}

function runFetch(overrides: Partial<FetchOptions> = {}) {
  api.requestUrls = [];
  return fetchSources({
    sourceDirectory,
    serviceKey: FAKE_SERVICE_KEY,
    tourApiUrl: api.tourApiUrl,
    khsApiUrl: api.khsApiUrl,
    today: '2027-01-08',
    retryPolicy: { retryCount: 1, initialDelayMs: 1, timeoutMs: 30_000 },
    onProgress: () => undefined,
    ...overrides,
  });
}

function readText(fileName: string) {
  return readFileSync(path.join(sourceDirectory, fileName), 'utf8');
}

function readRecords(fileName: string): PublisherRecord[] {
  return readText(fileName)
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

function writeRecords(fileName: string, records: PublisherRecord[]) {
  return replaceFile(
    path.join(sourceDirectory, fileName),
    records.map((record) => JSON.stringify(record)).join('\n'),
  );
}

function listDetailRequestIds() {
  return api.requestUrls
    .filter((url) => url.pathname.endsWith('detailCommon2'))
    .map((url) => url.searchParams.get('contentId'));
}

function listDescribedIds() {
  return readRecords(PLACES_FILE)
    .filter((record) => record.overview)
    .map((record) => record.contentid);
}

/** Leaves `requestCount` requests of the quota for details. */
function limitDetailQuota(requestCount: number) {
  api.interceptRequest = (request, _response, next) => {
    if (request.query.contentId) api.remainingQuota = Math.min(api.remainingQuota, requestCount);
    next();
  };
}

describe('an empty source directory', () => {
  it('receives the files of every language', async () => {
    const expectedFiles = ['ko', 'en', 'ja', 'zh-Hans', 'zh-Hant', 'es']
      .flatMap((language) => [`places.${language}.jsonl`, `festivals.${language}.jsonl`])
      .concat('pet-policies.jsonl', 'category-codes.json');

    expect(await runFetch()).toEqual([]);
    expect(readdirSync(path.join(sourceDirectory, 'tourapi')).sort()).toEqual(expectedFiles.sort());
  });

  it('receives every page of both publishers, with progress', async () => {
    api.tourEntries.KorService2 = range(5).map((id) => createSight(id));
    api.heritageEntries = range(5).map((id) => createHeritageItem(id));
    const onProgress = jest.fn();

    await runFetch({ onProgress });

    expect(listDescribedIds()).toEqual(['0', '1', '2', '3', '4']);
    expect(readRecords(HERITAGE_FILE)).toHaveLength(5);
    expect(onProgress).toHaveBeenCalledWith(`${PLACES_FILE} list`, 2, 5);
    expect(onProgress).toHaveBeenLastCalledWith(`${HERITAGE_FILE} details`, 5, 5);
  });

  it('stores the hours of a cultural facility under the field names of a sight', async () => {
    const introduction = { usetimeculture: '10:00~18:00', restdateculture: '매주 월요일', usefee: '무료' };
    api.tourEntries.KorService2 = [{ ...createSight(1, { contenttypeid: '14' }), introduction }];

    await runFetch();

    expect(readRecords(PLACES_FILE)).toMatchObject([
      { usetime: '10:00~18:00', restdate: '매주 월요일', usefee: '무료' },
    ]);
  });

  it('separates the places and ended festivals of a foreign service, and omits its shops', async () => {
    const dates = { eventstartdate: '20260401', eventenddate: '20260403' };
    api.tourEntries.JpnService2 = [
      createSight(1, { contenttypeid: '76' }),
      createSight(2, { contenttypeid: '85', ...dates }),
      createSight(3, { contenttypeid: '79' }),
    ];

    await runFetch();

    expect(readRecords('tourapi/places.ja.jsonl')).toMatchObject([{ contentid: '1', overview: '설명 1' }]);
    expect(readRecords('tourapi/festivals.ja.jsonl')).toMatchObject([{ contentid: '2', ...dates }]);
  });

  it('stores tangible heritage as strings, without owner fields', async () => {
    api.heritageEntries = [
      createHeritageItem(1, { ccbaAdmin: '홍길동' }),
      createHeritageItem(2, { ccmaName: '국가무형유산' }),
    ];

    await runFetch();

    expect(readRecords(HERITAGE_FILE)).toEqual([
      {
        ccbaCpno: '1',
        ccbaKdcd: '13',
        ccmaName: '사적',
        ccbaMnm1: '옛 성문',
        longitude: '127.10',
        latitude: '37.5',
        content: '해설 1',
      },
    ]);
  });

  it('is readable by the build, even when a list has an item without a name', async () => {
    api.tourEntries.KorService2 = [createSight(1), createSight(2, { title: '' })];
    api.heritageEntries = [createHeritageItem(3), createHeritageItem(4, { ccbaMnm1: '' })];

    await runFetch();

    expect(readSources(sourceDirectory).records.map((record) => record.id)).toEqual(['tour-1', 'khs-3']);
  });

  it('stores pet policies', async () => {
    api.petPolicies = [{ contentid: '1', acmpyTypeCd: '전구역 동반가능', acmpyNeedMtr: '' }];

    await runFetch();

    expect(readRecords('tourapi/pet-policies.jsonl')).toEqual([
      { contentid: '1', acmpyTypeCd: '전구역 동반가능' },
    ]);
  });

  it('stores category names by code', async () => {
    api.categoryCodes = [
      { lclsSystm1Cd: 'HS', lclsSystm1Nm: '역사', lclsSystm2Cd: 'HS01', lclsSystm2Nm: '유적' },
    ];

    await runFetch();

    expect(JSON.parse(readText('tourapi/category-codes.json'))).toEqual({ HS: '역사', HS01: '유적' });
  });
});

describe('an existing source directory', () => {
  it('keeps the fields and records that the API did not return', async () => {
    await writeRecords(PLACES_FILE, [
      { contentid: '1', title: '옛 이름', cat2: 'A0201' },
      { contentid: '2' },
    ]);
    api.tourEntries.KorService2 = [createSight(1, { cat2: '' })];

    await runFetch();

    expect(readRecords(PLACES_FILE)).toMatchObject([{ title: '명소 1', cat2: 'A0201' }, { contentid: '2' }]);
  });

  it('keeps a translation and a stored position when KHS reports position 0', async () => {
    const storedRecord = { ccbaCpno: '1', nameEn: 'Old Gate', longitude: '128.2', latitude: '36.1' };
    await writeRecords(HERITAGE_FILE, [storedRecord]);
    api.heritageEntries = [createHeritageItem(1, { longitude: '0', latitude: '0' })];

    await runFetch();

    expect(readRecords(HERITAGE_FILE)).toMatchObject([{ ...storedRecord, content: '해설 1' }]);
  });

  it('removes withdrawn places and revoked heritage', async () => {
    await writeRecords(PLACES_FILE, [{ contentid: '1' }]);
    await writeRecords(HERITAGE_FILE, [{ ccbaCpno: '1' }]);
    api.tourEntries.KorService2 = [createSight(1, { showflag: '0' })];
    api.heritageEntries = [createHeritageItem(1, { ccbaCncl: 'Y' })];

    await runFetch();

    expect([...readRecords(PLACES_FILE), ...readRecords(HERITAGE_FILE)]).toEqual([]);
  });

  it('leaves a file unchanged when its list is truncated', async () => {
    await writeRecords(HERITAGE_FILE, [{ ccbaCpno: '1' }]);
    const truncatedXml = '<result><totalCnt>1</totalCnt><item><ccbaCpno>2</ccbaCpno>';
    api.interceptRequest = (request, response, next) =>
      request.path.startsWith('/khs') ? response.send(truncatedXml) : next();

    expect(await runFetch()).toMatchObject([{ fileName: HERITAGE_FILE, reason: 'error' }]);
    expect(readText(HERITAGE_FILE)).toBe('{"ccbaCpno":"1"}');
  });

  it('reports a malformed line and does not overwrite its file', async () => {
    const text = '{"contentid":"1"}\n{"contentid":';
    await replaceFile(path.join(sourceDirectory, PLACES_FILE), text);

    expect(await runFetch()).toMatchObject([{ message: expect.stringContaining('places.ko.jsonl:2') }]);
    expect(readText(PLACES_FILE)).toBe(text);
  });
});

describe('details', () => {
  beforeEach(() => {
    api.tourEntries.KorService2 = range(8).map((id) => createSight(id));
  });

  it('follow every list, so the quota leaves no record out', async () => {
    api.tourEntries.SpnService2 = [createSight(9, { contenttypeid: '76' })];
    api.heritageEntries = [createHeritageItem(1)];
    limitDetailQuota(0);

    const incompleteFiles = await runFetch();

    expect(incompleteFiles[0]).toEqual({
      fileName: PLACES_FILE,
      reason: 'quota',
      message: 'details pending for 8 of 8 records',
    });
    expect(readRecords(PLACES_FILE)).toHaveLength(8);
    expect(readRecords('tourapi/places.es.jsonl')).toHaveLength(1);
    expect(readRecords(HERITAGE_FILE)).toMatchObject([{ content: '해설 1' }]);
  });

  it('resume after the quota without repeating a record', async () => {
    limitDetailQuota(8);
    await runFetch();
    api.remainingQuota = Infinity;

    expect(await runFetch()).toEqual([]);
    expect(listDetailRequestIds().sort()).toEqual(['4', '5', '6', '7']);
    expect(listDescribedIds()).toHaveLength(8);
  });

  it('are fetched first for records without a description', async () => {
    await writeRecords(
      PLACES_FILE,
      range(4).map((id) => ({ contentid: `${id}`, overview: '옛 설명' })),
    );
    limitDetailQuota(8);

    await runFetch();

    expect(listDescribedIds()).toHaveLength(8);
  });

  it('are fetched again only for a modified record', async () => {
    await runFetch();
    api.tourEntries.KorService2![3] = createSight(3, { modifiedtime: '20270107000000' });

    await runFetch();

    expect(listDetailRequestIds()).toEqual(['3']);
  });

  it('are fetched again after the source file is deleted', async () => {
    await runFetch();
    rmSync(path.join(sourceDirectory, PLACES_FILE));

    await runFetch();

    expect(listDescribedIds()).toHaveLength(8);
  });

  it('are not blocked by records that always fail', async () => {
    api.interceptRequest = (request, response, next) =>
      Number(request.query.contentId) < 4 ? response.sendStatus(500) : next();
    await runFetch();

    const incompleteFiles = await runFetch();

    expect(incompleteFiles).toMatchObject([
      { reason: 'error', message: expect.stringContaining('HTTP status 500') },
    ]);
    expect(listDescribedIds()).toEqual(['4', '5', '6', '7']);
  });

  it('are saved at checkpoints during a long run', async () => {
    jest.spyOn(Date, 'now').mockImplementation(() => api.requestUrls.length * 10_000);
    let savedIds: unknown[] = [];
    api.interceptRequest = (request, _response, next) => {
      if (request.query.contentId === '7') savedIds = listDescribedIds();
      next();
    };

    await runFetch();

    expect(savedIds).toEqual(['0', '1', '2', '3']);
  });
});
