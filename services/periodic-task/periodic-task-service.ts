/** `expirationSignal` aborts when the system is about to end the run. */
export type PeriodicTask = (expirationSignal: AbortSignal) => Promise<void>;

/** One task that the system runs in the background, at times of its choosing and on any connection. */
export interface PeriodicTaskService {
  /** Call it while the entry file is evaluated: the system unregisters a task that fires undefined. */
  defineTask(task: PeriodicTask): void;
  /** Does nothing when the task is already scheduled. */
  scheduleTask(): Promise<void>;
}
