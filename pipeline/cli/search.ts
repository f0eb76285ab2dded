import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SQLite3Error } from 'node-sqlite3-wasm';

import { getKoreaDate } from '@/core/calendar/korea-date';
import { CATALOG_DATABASE_FILE } from '@/core/catalog/catalog-release';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import { MAX_QUERY_LENGTH } from '@/core/catalog/search/parse-query';
import { searchPlaces } from '@/core/catalog/search-places';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import { getSchemaVersion } from '@/core/database/schema-version';
import type { SqlDatabase } from '@/core/database/sql-database';
import { LANGUAGES, type Language } from '@/core/i18n/languages';
import { DEFAULT_OUTPUT_DIRECTORY } from '@/pipeline/default-directories';
import { InputError } from '@/pipeline/input/input-error';

import { runCommand } from './run-command';

const RESULT_COUNT = 10;

type SearchOptions = Readonly<{ catalogFile: string; language: Language; queries: string[] }>;

function parseOptions(): SearchOptions {
  const { values, positionals: queries } = parseArgs({
    allowPositionals: true,
    options: {
      'catalog-file': { type: 'string', default: path.join(DEFAULT_OUTPUT_DIRECTORY, CATALOG_DATABASE_FILE) },
      language: { type: 'string', default: 'en' },
    },
  });
  const catalogFile = values['catalog-file'];
  const language = LANGUAGES.find((candidate) => candidate === values.language);

  if (!language)
    throw new InputError(
      '--language',
      `expected one of ${LANGUAGES.join(', ')}, received "${values.language}"`,
    );
  if (queries.length === 0) throw new InputError('QUERY', 'expected at least one query after the options');
  if (queries.some((query) => query.length > MAX_QUERY_LENGTH))
    throw new InputError('QUERY', `expected at most ${MAX_QUERY_LENGTH} characters`);
  if (!statSync(catalogFile, { throwIfNoEntry: false })?.isFile())
    throw new InputError('--catalog-file', `no file at ${catalogFile}; "npm run content:build" writes one`);
  return { catalogFile, language, queries };
}

async function printResults(
  database: SqlDatabase,
  { catalogFile, language, queries }: SearchOptions,
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion !== CATALOG_SCHEMA_VERSION)
    throw new InputError(
      catalogFile,
      `expected catalog schema version ${CATALOG_SCHEMA_VERSION}, found ${schemaVersion}`,
    );

  const today = getKoreaDate(Date.now());
  for (const query of queries) {
    const { places } = await searchPlaces(database, { query, language, today, limit: RESULT_COUNT });
    console.log(JSON.stringify({ query, placeIds: places.map(({ id }) => id) }));
  }
}

/** Searches a copy, because the driver creates a lock beside the file that it opens. */
async function runSearch(): Promise<void> {
  const options = parseOptions();
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'dapsa-search-'));
  process.on('exit', () => rmSync(copyDirectory, { recursive: true }));
  const copyPath = path.join(copyDirectory, CATALOG_DATABASE_FILE);
  writeFileSync(copyPath, readFileSync(options.catalogFile));

  const database = openNodeDatabase(copyPath);
  try {
    await printResults(database, options);
  } catch (error) {
    if (!(error instanceof SQLite3Error)) throw error;
    throw new InputError(options.catalogFile, `cannot be read as a catalog: ${error.message}`);
  } finally {
    await database.close();
  }
}

void runCommand(runSearch);
