import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { PeriodicTask, PeriodicTaskService } from './periodic-task-service';

const TASK_NAME = 'periodic-task';

/** Well under a day, because a run on cellular does nothing and the system may delay any run. */
const MINIMUM_INTERVAL_MIN = 4 * 60;

async function runTask(task: PeriodicTask): Promise<BackgroundTaskResult> {
  const expiration = new AbortController();
  // Only iOS reports expiration. Android ends the process without notice.
  const subscription = addExpirationListener(() => expiration.abort());
  try {
    await task(expiration.signal);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    subscription.remove();
  }
}

export function createExpoPeriodicTaskService(): PeriodicTaskService {
  return {
    defineTask: (task) => defineTask(TASK_NAME, () => runTask(task)),
    scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  };
}
