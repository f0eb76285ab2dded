/** Stored as `PRAGMA user_version`. An app opens only a catalog of its own schema version. */
export const CATALOG_SCHEMA_VERSION = 1;

/** The tables that hold content. The tables derived from them are defined beside the code that writes them. */
export const CATALOG_SCHEMA = `
  CREATE TABLE catalog_meta (content_version INTEGER NOT NULL);

  CREATE TABLE places (
    place_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    region TEXT NOT NULL,
    importance INTEGER NOT NULL,
    pet_friendly INTEGER NOT NULL,
    start_date TEXT,
    end_date TEXT,
    parent_id TEXT,
    district_id TEXT,
    place_type TEXT NOT NULL,
    designation TEXT,
    era TEXT,
    world_heritage_id INTEGER,
    is_top_100 INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    image_url TEXT,
    website TEXT
  );
  CREATE INDEX places_by_position ON places (lat, lng);
  CREATE INDEX places_by_parent ON places (parent_id) WHERE parent_id IS NOT NULL;
  -- Covers the conditions and the order of the festival list, which then reads only the rows that can be on a page.
  CREATE INDEX festivals_by_date ON places (start_date, end_date, region, importance, id) WHERE kind = 'festival';

  CREATE TABLE place_texts (
    place_id TEXT NOT NULL,
    language TEXT NOT NULL,
    name TEXT,
    address TEXT,
    description TEXT,
    publisher_description TEXT
  );
  -- Covers name lookups, so lists and the map never read the rows that hold descriptions.
  CREATE INDEX place_names ON place_texts (place_id, language, name);

  CREATE TABLE place_details (
    place_id TEXT PRIMARY KEY,
    publishers TEXT NOT NULL,
    pet_policy TEXT NOT NULL,
    pet_conditions TEXT,
    hours TEXT,
    closing_days TEXT,
    closed_weekdays TEXT NOT NULL,
    fee TEXT,
    parking TEXT,
    phone TEXT
  ) WITHOUT ROWID;

  CREATE TABLE place_redirects (merged_place_id TEXT PRIMARY KEY, place_id TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX place_redirects_by_place ON place_redirects (place_id);

  CREATE TABLE districts (
    id TEXT PRIMARY KEY,
    region TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE district_names (
    district_id TEXT NOT NULL,
    language TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (district_id, language)
  ) WITHOUT ROWID;

  CREATE TABLE world_heritage_names (
    world_heritage_id INTEGER NOT NULL,
    language TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (world_heritage_id, language)
  ) WITHOUT ROWID;

  CREATE TABLE history_events (
    id TEXT PRIMARY KEY,
    month INTEGER NOT NULL,
    day INTEGER NOT NULL,
    year INTEGER NOT NULL,
    sort_index INTEGER NOT NULL,
    calendar TEXT NOT NULL,
    lunar_date TEXT,
    source_dataset TEXT NOT NULL,
    source_reference TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX history_events_by_day ON history_events (month, day, sort_index);

  CREATE TABLE history_event_texts (
    event_id TEXT NOT NULL,
    language TEXT NOT NULL,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    PRIMARY KEY (event_id, language)
  );

  CREATE TABLE history_event_places (
    event_id TEXT NOT NULL,
    place_id TEXT NOT NULL,
    PRIMARY KEY (event_id, place_id)
  );
  CREATE INDEX history_events_by_place ON history_event_places (place_id);
`;
