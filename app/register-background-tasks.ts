import { registerUpdateTask } from '@/features/content-update/utils/update-task';
import { registerLocationTask } from '@/features/nearby-alerts/utils/location-task';
import { registerWidgetTask } from '@/features/widget/utils/widget-task';
import type { Runtime } from '@/services/runtime/runtime';

export function registerBackgroundTasks(runtime: Runtime): void {
  registerLocationTask(runtime);
  registerUpdateTask(runtime);
  registerWidgetTask(runtime);
}
