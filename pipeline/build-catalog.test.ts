import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatJsonLines, writeContentDirectory, writeFiles } from '@/dev/testing/pipeline-fixture';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';

import { buildCatalog } from './build-catalog';

const POSITION = { addr1: '경북 경주시', mapx: '129.2', mapy: '35.81' };

const contentDirectory = writeContentDirectory();
const sourceDirectory = writeFiles({
  'tourapi/places.ko.jsonl': formatJsonLines(
    { ...POSITION, contentid: '1', title: '송운사' },
    { ...POSITION, contentid: '2', title: '솔밭공원' },
    { ...POSITION, contentid: '3', title: '경주 솔밭 공원' },
    { ...POSITION, contentid: '4', title: '솔밭도서관' },
  ),
});

function runBuild(options: { sourceDirectory?: string; outputDirectory?: string } = {}) {
  const outputDirectory = options.outputDirectory ?? path.join(createTemporaryDirectory(), 'catalog');
  return {
    outputDirectory,
    report: buildCatalog({
      contentDirectory,
      sourceDirectory,
      contentVersion: 7,
      outputDirectory,
      ...options,
    }),
  };
}

function hashFiles(directory: string) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [
      name,
      createHash('sha256')
        .update(readFileSync(path.join(directory, name)))
        .digest('hex'),
    ]),
  );
}

it('builds the editorial catalog without a source directory', () => {
  const { report } = runBuild({ sourceDirectory: path.join(createTemporaryDirectory(), 'absent') });

  expect(report).toMatchObject({
    placeCount: 1,
    historyEventCount: 366,
    descriptionsByLanguage: { th: 1, 'zh-Hant': 1 },
    editorialDisagreements: [],
  });
});

it('reports counts, rejections and an editorial coordinate that disagrees with its source', () => {
  const { outputDirectory } = runBuild();

  expect(JSON.parse(readFileSync(path.join(outputDirectory, 'report.json'), 'utf8'))).toMatchObject({
    placeCount: 2,
    mergedIdCount: 1,
    placesByRegion: { gyeongbuk: 2, seoul: 0 },
    placesByCategory: { nature: 1, history: 1, culture: 0 },
    namesByLanguage: { en: 2, th: 1 },
    rejectionsByReason: { 'not-a-sight': 1 },
    editorialDisagreements: [{ id: 'tour-1', cause: '1112 m from the source coordinate' }],
  });
});

it('writes the same bytes for the same inputs and version', () => {
  const hashes = hashFiles(runBuild().outputDirectory);

  expect(Object.keys(hashes)).toEqual(['catalog.db', 'catalog.zip', 'manifest.json', 'report.json']);
  expect(hashFiles(runBuild().outputDirectory)).toEqual(hashes);
});

it('leaves the last build in place when a source line is broken', () => {
  const { outputDirectory } = runBuild();
  const hashes = hashFiles(outputDirectory);
  const brokenDirectory = writeFiles({ 'khs/heritage.jsonl': '{"ccbaCpno":' });

  expect(() => runBuild({ outputDirectory, sourceDirectory: brokenDirectory })).toThrow(
    'heritage.jsonl:1: invalid JSON',
  );
  expect(hashFiles(outputDirectory)).toEqual(hashes);
});
