import { parseExportFile } from './export-file';
import fixture from './fixtures/export-version-1.json';

const { favorites, visits } = fixture;
const FIXTURE_TEXT = JSON.stringify(fixture);

const formatFixture = (overrides) => JSON.stringify({ ...fixture, ...overrides });

it.each([
  ['as exported', FIXTURE_TEXT],
  ['with a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['indented with tabs and CRLF', `${JSON.stringify(fixture, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['with an unknown field', formatFixture({ note: 'Spring trip' })],
])('reads a version 1 file %s', (_description, text) => {
  expect(parseExportFile(text)).toEqual({ favorites, visits });
});

it.each([
  ['an empty file', 'invalid-json', ''],
  ['a truncated file', 'invalid-json', FIXTURE_TEXT.slice(0, -10)],
  ['a GPX file', 'invalid-json', '<?xml version="1.0"?><gpx/>'],
  ['null', 'unknown-format', 'null'],
  ["another app's JSON", 'unknown-format', '{"version":3,"features":[]}'],
  ['a file without visits', 'unknown-format', formatFixture({ visits: undefined })],
  ['a newer version of another structure', 'newer-version', formatFixture({ version: 2, favorites: {} })],
])('refuses %s as %s', (_description, code, text) => {
  expect(() => parseExportFile(text)).toThrow(expect.objectContaining({ code }));
});

it('names the position of an invalid favourite', () => {
  const text = formatFixture({ favorites: [...favorites, { placeId: '', createdAt: 1 }] });

  expect(() => parseExportFile(text)).toThrow(
    expect.objectContaining({ code: 'invalid-favorite', entryNumber: 3 }),
  );
});

it.each([
  { source: 'gps' },
  { visitedAt: '2027-01-07' },
  { visitedAt: -1 },
  { visitedAt: 9e15 },
  { id: null },
])('names the position of a visit with %j', (overrides) => {
  const text = formatFixture({ visits: [visits[0], { ...visits[1], ...overrides }] });

  expect(() => parseExportFile(text)).toThrow(
    expect.objectContaining({ code: 'invalid-visit', entryNumber: 2 }),
  );
});
