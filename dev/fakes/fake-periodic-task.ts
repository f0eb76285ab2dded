import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PeriodicTask, PeriodicTaskService } from '@/services/periodic-task/periodic-task-service';

export type FakePeriodicTask = PeriodicTaskService & {
  store: StoreApi<{ isScheduled: boolean }>;
  /** Runs the task as the system's scheduler does. */
  runTask(): Promise<void>;
  /** Expires the current run as iOS does. */
  expireTask(): void;
};

export function createFakePeriodicTask(): FakePeriodicTask {
  const store = createStore(() => ({ isScheduled: false }));
  let definedTask: PeriodicTask | undefined;
  let expiration: AbortController | undefined;

  return {
    store,
    defineTask(task) {
      definedTask = task;
    },
    scheduleTask: async () => store.setState({ isScheduled: true }),
    async runTask() {
      if (!definedTask) throw new Error('runTask was called before defineTask');
      expiration = new AbortController();
      await definedTask(expiration.signal);
    },
    expireTask: () => expiration?.abort(),
  };
}
