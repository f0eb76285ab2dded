import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from 'es-toolkit';
import { Database } from 'node-sqlite3-wasm';

import { isPlaceId } from '@/core/catalog/place-attributes';
import { getDistanceM } from '@/core/geo/coordinates';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';
import type { BuildReport } from '@/pipeline/build-report';
import { DEFAULT_SOURCE_DIRECTORY } from '@/pipeline/default-directories';

const BUILD_TIMEOUT_MS = 600_000;

function runCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'build.ts'), ...commandArguments],
    { encoding: 'utf8' },
  );
}

it('builds the editorial catalog from content/ and says so', () => {
  const directory = createTemporaryDirectory();

  const result = runCommand(
    '--source-directory',
    path.join(directory, 'absent'),
    '--output-directory',
    directory,
  );

  expect(result).toMatchObject({
    status: 0,
    stderr: '',
    stdout: expect.stringContaining('built the editorial catalog'),
  });
});

it('rejects a content version that is not a positive integer', () => {
  expect(runCommand('--content-version', '1.5')).toMatchObject({
    status: 1,
    stderr: '--content-version: expected a positive integer, received "1.5"\n',
  });
});

const describeWithSources = existsSync(DEFAULT_SOURCE_DIRECTORY) ? describe : describe.skip;

describeWithSources('the full catalog (needs the source directory)', () => {
  const outputDirectory = createTemporaryDirectory();
  let report: BuildReport;
  let database: Database;

  beforeAll(() => {
    const { status, stderr } = runCommand('--output-directory', outputDirectory);
    if (status !== 0) throw new Error(stderr);
    report = JSON.parse(readFileSync(path.join(outputDirectory, 'report.json'), 'utf8'));
    database = new Database(path.join(outputDirectory, 'catalog.db'));
  }, BUILD_TIMEOUT_MS);

  afterAll(() => database?.close());

  it('has at least 20,000 places and 1,000 festivals', () => {
    expect(report.placeCount).toBeGreaterThanOrEqual(20_000);
    expect(report.festivalCount).toBeGreaterThanOrEqual(1_000);
  });

  it.each([
    ['ko', 15_000],
    ['en', 3_500],
    ['ja', 3_000],
    ['zh-Hans', 3_000],
    ['zh-Hant', 3_000],
  ])('describes enough places in %s', (language, minimum) => {
    expect(report.descriptionsByLanguage[language]).toBeGreaterThanOrEqual(minimum);
  });

  it('has at least 1,000 pet-friendly places', () => {
    expect(report.placesByPetPolicy.allowed! + report.placesByPetPolicy.partial!).toBeGreaterThanOrEqual(
      1_000,
    );
  });

  it('gives importance 3 to between 300 and 600 places', () => {
    expect(report.placesByImportance[3]).toBeGreaterThanOrEqual(300);
    expect(report.placesByImportance[3]).toBeLessThanOrEqual(600);
  });

  it('fits in an archive of 35 MB', () => {
    expect(statSync(path.join(outputDirectory, 'catalog.zip')).size).toBeLessThanOrEqual(35_000_000);
  });

  it('gives every row a valid id and a Latin name and address', () => {
    const rows = database.all(
      `SELECT id, name, address FROM places LEFT JOIN place_texts ON place_id = id AND language = 'en'`,
    );
    const isLatin = (text: unknown) =>
      typeof text === 'string' && /[A-Za-z]/.test(text) && !/[가-힣]/.test(text);

    expect(
      rows.filter(({ id, name, address }) => !isPlaceId(String(id)) || !isLatin(name) || !isLatin(address)),
    ).toEqual([]);
  });

  it('has fewer than 50 pairs within 300 m whose names differ only by a city prefix or spacing', () => {
    const places = database.all(`
      SELECT name, address, lat, lng FROM places JOIN place_texts ON place_id = id AND language = 'ko'
      WHERE parent_id IS NULL AND kind != 'festival'`) as {
      name: string;
      address: string;
      lat: number;
      lng: number;
    }[];
    const namesakeGroups = groupBy(places, ({ name, address }) => {
      const [region = '', district = ''] = address.match(/[가-힣]+/g) ?? [];
      const prefixPattern = new RegExp(`^(${region.slice(0, 2)}|${district}|${district.slice(0, -1)})`);
      return name.replaceAll(' ', '').replace(prefixPattern, '');
    });

    const pairs = Object.values(namesakeGroups).flatMap((group) =>
      group.flatMap((place, index) =>
        group.slice(0, index).filter((other) => getDistanceM(place, other) <= 300),
      ),
    );

    expect(pairs.length).toBeLessThan(50);
  });

  it('holds no HTML in any text and no brackets in a name', () => {
    const rows = database.all('SELECT * FROM place_texts');

    expect(
      rows.filter(
        (row) => /[[\]()]/.test(String(row.name)) || /<\/?[a-z][^>]*>|&\w+;/i.test(Object.values(row).join()),
      ),
    ).toEqual([]);
  });

  it.each([
    [
      'nesting deeper than one level',
      'places WHERE parent_id NOT IN (SELECT id FROM places WHERE parent_id IS NULL)',
    ],
    ['a redirect from an id in use', 'place_redirects JOIN places ON id = merged_place_id'],
    ['an image URL without https', `places WHERE image_url NOT LIKE 'https://%'`],
  ])('has no %s', (_, query) => {
    expect(database.all(`SELECT * FROM ${query}`)).toEqual([]);
  });

  it('has a top-level site for each of the 17 World Heritage properties', () => {
    expect(
      database.all(
        'SELECT DISTINCT world_heritage_id FROM places WHERE world_heritage_id AND parent_id IS NULL',
      ),
    ).toHaveLength(17);
  });

  it.each(['경복궁', '창덕궁', '창경궁', '덕수궁', '경희궁', '국립중앙박물관'])(
    'lists %s once, with things to see inside',
    (name) => {
      const rows = database.all(
        `SELECT id, parent_id, id IN (SELECT parent_id FROM places) AS has_items
      FROM places JOIN place_texts ON place_id = id WHERE name = ?`,
        name,
      );

      expect(rows).toEqual([{ id: expect.stringMatching(/^tour-/), parent_id: null, has_items: 1 }]);
    },
  );
});
