import sql from 'sql-template-tag';

import { DAY_MS } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';

export type AlertLogEntry = Readonly<{ placeId: string; sentAt: number }>;

/** No alert rule reads an older entry. */
const RETENTION_MS = DAY_MS;

export function listAlertLog(database: SqlDatabase): Promise<AlertLogEntry[]> {
  return database.listRows(sql`SELECT place_id AS placeId, sent_at AS sentAt FROM alert_log`);
}

/**
 * Deletes expired entries, moves entries dated after `now` to `now`, and returns the remaining log. After the
 * clock is set back, such entries suppress alerts for one more interval instead of until the clock reaches them.
 */
export async function pruneAlertLog(database: SqlDatabase, now: number): Promise<AlertLogEntry[]> {
  const expiryTime = now - RETENTION_MS;
  const entries = await listAlertLog(database);
  const currentEntries = entries.filter(({ sentAt }) => sentAt > expiryTime);
  if (currentEntries.length < entries.length)
    await database.runStatement(sql`DELETE FROM alert_log WHERE sent_at <= ${expiryTime}`);
  if (currentEntries.every(({ sentAt }) => sentAt <= now)) return currentEntries;

  await database.runStatement(sql`UPDATE alert_log SET sent_at = ${now} WHERE sent_at > ${now}`);
  return listAlertLog(database);
}

export function insertAlertLogEntry(
  database: SqlDatabase,
  { placeId, sentAt }: AlertLogEntry,
): Promise<void> {
  return database.runStatement(sql`INSERT INTO alert_log (place_id, sent_at) VALUES (${placeId}, ${sentAt})`);
}

export function deleteAlertLogEntry(
  database: SqlDatabase,
  { placeId, sentAt }: AlertLogEntry,
): Promise<void> {
  return database.runStatement(
    sql`DELETE FROM alert_log WHERE place_id = ${placeId} AND sent_at = ${sentAt}`,
  );
}
