/** A favourite or a visit as Saved lists it. `placeId` is an id of the active catalog. */
export type SavedEntry = Readonly<{ key: string; placeId: string }>;

export type SavedEntries<Entry extends SavedEntry> = Readonly<{
  /** Newest first. */
  entries: readonly Entry[];
  /** The number of stored rows whose place is not in the active catalog. */
  hiddenCount: number;
}>;
