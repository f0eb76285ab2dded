import sql from 'sql-template-tag';
import { z } from 'zod';

import type { SqlDatabase } from '@/core/database/sql-database';

const dwellSchema = z.object({
  placeId: z.string(),
  enteredAt: z.number(),
  /** The latest time that counts as spent at the place. */
  confirmedAt: z.number(),
  /** The time of the one fix outside the radius since the last fix inside it. */
  strayFixAt: z.number().nullable(),
  /** The Korea date of the last visit that this dwell produced. */
  recordedDate: z.string().nullable(),
});

const dwellStateSchema = z.object({ lastFixAt: z.number(), dwells: z.array(dwellSchema).readonly() });

/** A stay in progress at one place. */
export type Dwell = Readonly<z.infer<typeof dwellSchema>>;

/** Holds place ids and times, and no coordinates. */
export type DwellState = Readonly<z.infer<typeof dwellStateSchema>>;

export const EMPTY_DWELL_STATE: DwellState = { lastFixAt: 0, dwells: [] };

/** Returns the empty state when none is stored or the stored JSON is invalid. */
export async function getDwellState(database: SqlDatabase): Promise<DwellState> {
  const [row] = await database.listRows<{ stateJson: string }>(
    sql`SELECT state_json AS stateJson FROM dwell_state WHERE json_valid(state_json)`,
  );
  if (!row) return EMPTY_DWELL_STATE;
  return dwellStateSchema.safeParse(JSON.parse(row.stateJson)).data ?? EMPTY_DWELL_STATE;
}

export function clearDwellState(database: SqlDatabase): Promise<void> {
  // Without a WHERE clause SQLite truncates the table, which writes to disk even when it is empty.
  return database.runStatement(sql`DELETE FROM dwell_state WHERE rowid > 0`);
}

/** A state without dwells leaves no row. */
export async function setDwellState(database: SqlDatabase, state: DwellState): Promise<void> {
  await clearDwellState(database);
  if (state.dwells.length === 0) return;
  await database.runStatement(sql`INSERT INTO dwell_state (state_json) VALUES (${JSON.stringify(state)})`);
}
