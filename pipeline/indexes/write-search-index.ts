import { minBy, sumBy } from 'es-toolkit';
import type { Database } from 'node-sqlite3-wasm';

import { getKeyTableName } from '@/core/catalog/search/match-conditions';
import { foldHanVariants, type HanVariants } from '@/core/search/han-variants';
import { joinKeys, KEY_FORMS, listKeys } from '@/core/search/search-keys';
import type { LabelAttribute } from '@/core/search/split-terms';
import { splitWords } from '@/core/search/split-words';
import { insertRows } from '@/pipeline/output/insert-rows';
import type { NumberedPlace } from '@/pipeline/output/write-places';

import { mapHanVariants } from './map-han-variants';
import { PLACE_SYNONYMS } from './place-synonyms';
import { createLabelRows, listLabelDefinitions, type LabelDefinition } from './search-labels';

/** Each holds a `label_number` of `search_labels`. */
const LABEL_COLUMNS = 'region INTEGER, district INTEGER, place_type INTEGER';

type Vocabulary = Readonly<{
  labels: readonly LabelDefinition[];
  hanVariants: HanVariants;
  normalizeName: (name: string) => string[];
  getLabelNumber: (attribute: LabelAttribute, id: string | undefined) => number | undefined;
}>;

function listNames({ texts }: NumberedPlace): string[] {
  return Object.values(texts).flatMap((text) => text?.name ?? []);
}

function listAliases({ id, aliases }: NumberedPlace): string[] {
  return [...aliases, ...(PLACE_SYNONYMS[id]?.split(',') ?? [])];
}

function listLabelNames(labels: readonly LabelDefinition[]): string[] {
  return labels.flatMap(({ names }) => names.map(({ name }) => name));
}

function createVocabulary(labels: readonly LabelDefinition[], places: readonly NumberedPlace[]): Vocabulary {
  const hanVariants = mapHanVariants([
    ...listLabelNames(labels),
    ...places.flatMap(listNames),
    ...places.flatMap(listAliases),
  ]);
  const labelNumbers = new Map(labels.map((label) => [`${label.attribute} ${label.id}`, label.labelNumber]));
  return {
    labels,
    hanVariants,
    normalizeName: (name) => foldHanVariants(splitWords(name), hanVariants),
    getLabelNumber: (attribute, id) => labelNumbers.get(`${attribute} ${id}`),
  };
}

function writeVocabulary(database: Database, { labels, hanVariants, normalizeName }: Vocabulary): void {
  database.exec(`
    CREATE TABLE search_han_variants (variant TEXT PRIMARY KEY, standard TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE search_labels (
      language TEXT, text TEXT NOT NULL, phonetic_text TEXT, attribute TEXT NOT NULL, label_number INTEGER NOT NULL
    )`);
  const variantRows = [...hanVariants].map(([variant, standard]) => ({ variant, standard }));
  const labelRows = labels.flatMap((label) => createLabelRows(label, normalizeName));
  insertRows(database, 'search_han_variants', variantRows);
  insertRows(database, 'search_labels', labelRows);
}

/** Every place has a row in every table, so a label in any script finds it. */
function writePlaceKeys(
  database: Database,
  places: readonly NumberedPlace[],
  { labels, normalizeName, getLabelNumber }: Vocabulary,
): void {
  const labelNames = new Set(listLabelNames(labels));
  const entries = places.map((place) => ({
    names: listNames(place).map(normalizeName),
    // An alias such as 서울 would make the place an exact match for its city.
    aliases: listAliases(place)
      .filter((alias) => !labelNames.has(alias))
      .map(normalizeName),
    place_number: place.placeNumber,
    region: getLabelNumber('region', place.region),
    district: getLabelNumber('district', place.districtId),
    place_type: getLabelNumber('place_type', place.placeType),
  }));

  for (const form of KEY_FORMS) {
    const rows = entries.map(({ names, aliases, ...columns }) => {
      const nameKeys = listKeys(names, form);
      const aliasKeys = listKeys(aliases, form);
      const shortestKey = minBy([...nameKeys, ...aliasKeys], (key) => key.length);
      return { ...columns, keys: joinKeys(nameKeys, aliasKeys), min_key_length: shortestKey?.length };
    });
    const tableName = getKeyTableName(form);
    database.exec(`
      CREATE TABLE ${tableName} (
        place_number INTEGER PRIMARY KEY, keys TEXT, ${LABEL_COLUMNS}, min_key_length INTEGER
      );
      CREATE INDEX ${tableName}_by_length ON ${tableName} (min_key_length) WHERE min_key_length IS NOT NULL`);
    insertRows(database, tableName, rows);
  }
}

function writeAreaKeys(
  database: Database,
  places: readonly NumberedPlace[],
  { labels, normalizeName, getLabelNumber }: Vocabulary,
): void {
  const areas = labels.filter(({ attribute }) => attribute !== 'place_type');
  const rows = areas.map(({ id, region, names }) => {
    const normalizedNames = names.map(({ name }) => normalizeName(name));
    return {
      id,
      region: getLabelNumber('region', region),
      district: getLabelNumber('district', id),
      total_importance: sumBy(places, (place) =>
        place.districtId === id || place.region === id ? place.importance : 0,
      ),
      ...Object.fromEntries(
        KEY_FORMS.map((form) => [`keys_${form}`, joinKeys(listKeys(normalizedNames, form))]),
      ),
    };
  });
  const keyColumns = KEY_FORMS.map((form) => `keys_${form} TEXT`).join(', ');
  database.exec(
    `CREATE TABLE search_areas (id TEXT, total_importance INTEGER, ${LABEL_COLUMNS}, ${keyColumns})`,
  );
  insertRows(database, 'search_areas', rows);
}

/** Writes the tables that `searchPlaces` and `searchAreaIds` read. Requires the district tables. */
export function writeSearchIndex(database: Database, places: readonly NumberedPlace[]): void {
  const vocabulary = createVocabulary(listLabelDefinitions(database), places);
  writeVocabulary(database, vocabulary);
  writePlaceKeys(database, places, vocabulary);
  writeAreaKeys(database, places, vocabulary);
}
