import type { Coordinates } from './coordinates';

/** A position reported by the device. `accuracyM` is null when the device does not state it. */
export type LocationFix = Coordinates & Readonly<{ accuracyM: number | null; timestamp: number }>;
