/** Usage: `jest.mock('expo-task-manager', () => jest.requireActual('@/dev/testing/expo-task-manager-mock'))`. */
import type { TaskManagerTaskBody, TaskManagerTaskExecutor } from 'expo-task-manager';

const executors = new Map<string, TaskManagerTaskExecutor>();

export const defineTask = jest.fn((taskName: string, executor: TaskManagerTaskExecutor) => {
  executors.set(taskName, executor);
});

/** Runs a task as the system does and resolves to its result. Rejects for a task that is not defined. */
export async function fireTask(taskName: string, body: Partial<TaskManagerTaskBody> = {}): Promise<unknown> {
  const executor = executors.get(taskName);
  if (!executor) throw new Error(`Task ${taskName} fired before defineTask was called for it`);
  return executor({ data: null, error: null, executionInfo: { eventId: 'event-1', taskName }, ...body });
}
