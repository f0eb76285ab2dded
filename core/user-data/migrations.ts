/**
 * Migration N brings the user database to `PRAGMA user_version` N. A released migration is never edited:
 * append a new one.
 */
export const USER_DATABASE_MIGRATIONS: readonly string[] = [
  // 1
  `
  CREATE TABLE content_meta (
    version INTEGER,
    installed_at INTEGER,
    last_check_at INTEGER,
    last_error TEXT,
    unsupported_version INTEGER,
    required_schema_version INTEGER
  );
  INSERT INTO content_meta DEFAULT VALUES;

  CREATE TABLE installation (install_id TEXT NOT NULL);

  CREATE TABLE favorites (place_id TEXT PRIMARY KEY, created_at INTEGER NOT NULL);

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    place_id TEXT NOT NULL,
    visited_at INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('auto', 'manual'))
  );
  CREATE INDEX visits_by_place ON visits (place_id, visited_at);
  CREATE INDEX visits_by_time ON visits (visited_at);

  CREATE TABLE alert_log (place_id TEXT NOT NULL, sent_at INTEGER NOT NULL);

  CREATE TABLE dwell_state (state_json TEXT NOT NULL);
  `,
];
