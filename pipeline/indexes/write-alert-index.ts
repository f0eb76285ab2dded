import type { Database } from 'node-sqlite3-wasm';

/**
 * Writes `alert_places`: the top-level heritage sites and festivals in latitude order, so that a background
 * task reads its candidates from a few adjacent pages. `stored_ids` is `AlertCandidate.storedIds`, joined by commas.
 */
export function writeAlertIndex(database: Database): void {
  database.exec(`
    CREATE TABLE alert_places (
      lat REAL, lng REAL, id TEXT, kind, importance, start_date, end_date, stored_ids, PRIMARY KEY (lat, lng, id)
    ) WITHOUT ROWID;

    INSERT INTO alert_places
      SELECT lat, lng, id, kind, importance, start_date, end_date, group_concat(stored_id)
      FROM (
        SELECT COALESCE(parent_id, id) AS id, id AS stored_id FROM places
        UNION ALL
        SELECT COALESCE(parent_id, id), merged_place_id FROM place_redirects JOIN places ON id = place_id
      ) JOIN places USING (id)
      WHERE kind IN ('heritage', 'festival')
      GROUP BY id;
  `);
}
