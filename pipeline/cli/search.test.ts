import { spawnSync } from 'node:child_process';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildTestCatalog, createPlace } from '@/dev/testing/catalog-fixture';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';

const PLACES = Array.from({ length: 12 }, (_, index) =>
  createPlace({ id: `tour-${index}`, name: `Gate ${index}`, popularity: -index }),
);
const { databasePath } = buildTestCatalog({ places: PLACES });

function runSearch(catalogFile: string, ...otherArguments: string[]) {
  const commandArguments = ['--import=tsx', 'pipeline/cli/search.ts', '--catalog-file', catalogFile];
  const { status, stdout, stderr } = spawnSync(process.execPath, [...commandArguments, ...otherArguments], {
    encoding: 'utf8',
  });
  return { status, stdout, stderr };
}

function expectOneLineError(result: ReturnType<typeof runSearch>, message: string) {
  expect(result).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
  expect(result.stderr.trim()).not.toContain('\n');
}

it('prints one JSON line per query with the first ten ids', () => {
  const { stdout } = runSearch(databasePath, '--language', 'th', 'gate', '"?"');

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { query: 'gate', placeIds: PLACES.slice(0, 10).map((place) => place.id) },
    { query: '"?"', placeIds: [] },
  ]);
});

it('searches a read-only catalog without writing to its directory', () => {
  const catalog = buildTestCatalog();
  chmodSync(catalog.databasePath, 0o444);
  const modifiedAt = statSync(catalog.directory).mtimeMs;

  const { stdout } = runSearch(catalog.databasePath, 'test');

  expect(JSON.parse(stdout).placeIds).toEqual(['tour-1']);
  expect(statSync(catalog.directory).mtimeMs).toBe(modifiedAt);
});

it('reports a missing file and does not create it', () => {
  const directory = createTemporaryDirectory();

  expectOneLineError(runSearch(path.join(directory, 'catalog.db'), 'gate'), '--catalog-file: no file at');
  expect(readdirSync(directory)).toEqual([]);
});

it.each([
  ['plain text', 'cannot be read as a catalog'],
  ['', 'expected catalog schema version'],
])('reports a file that holds "%s"', (fileContent, message) => {
  const filePath = path.join(createTemporaryDirectory(), 'catalog.db');
  writeFileSync(filePath, fileContent);

  expectOneLineError(runSearch(filePath, 'gate'), message);
});

it.each([
  ['an unknown language', ['--language', 'fr', 'gate'], '--language: expected one of ko, en'],
  ['no query', [], 'QUERY: expected at least one query'],
  ['a query over the limit', ['a'.repeat(201)], 'QUERY: expected at most 200 characters'],
])('reports %s', (_title, commandArguments, message) => {
  expectOneLineError(runSearch(databasePath, ...commandArguments), message);
});
