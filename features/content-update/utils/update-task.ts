import type { Runtime } from '@/services/runtime/runtime';

import { getContentUpdater } from './content-updater';

export function registerUpdateTask(runtime: Runtime): void {
  runtime.services.periodicTask.defineTask(getContentUpdater(runtime).updateIfDue);
}
