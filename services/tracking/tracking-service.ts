import type { LocationFix } from '@/core/geo/location-fix';

/** `fixes` can be unordered, late or inaccurate, and calls can overlap. */
export type LocationTask = (fixes: readonly LocationFix[]) => Promise<void>;

/** The text of the notification that Android shows for as long as tracking runs. */
export type TrackingNotice = Readonly<{ title: string; body: string }>;

/** Location updates that continue with the app closed. */
export interface TrackingService {
  /** Must be called while the entry file is evaluated. */
  defineTask(task: LocationTask): void;
  /** Requires "always" permission and the app in the foreground. A repeated call updates `notice`. */
  startTracking(notice: TrackingNotice): Promise<void>;
  /** Does nothing when tracking has not been started. */
  stopTracking(): Promise<void>;
}
