import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';

import { createEmitter } from '@/core/emitter';
import { fireTask } from '@/dev/testing/expo-task-manager-mock';

import { createExpoPeriodicTaskService } from './expo-periodic-task-service';

jest.mock('expo-task-manager', () => jest.requireActual('@/dev/testing/expo-task-manager-mock'));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const expirations = createEmitter();
addExpirationListener.mockImplementation((listener) => ({ remove: expirations.subscribe(listener) }));

/** Defines and schedules `task`, then fires the name that was registered. */
async function runScheduledTask(task) {
  const service = createExpoPeriodicTaskService();
  service.defineTask(task);
  await service.scheduleTask();
  return fireTask(registerTaskAsync.mock.lastCall[0]);
}

it('registers an interval of four hours, in minutes', async () => {
  await createExpoPeriodicTaskService().scheduleTask();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(expect.any(String), { minimumInterval: 240 });
});

it('reports success when the task resolves', async () => {
  expect(await runScheduledTask(async () => undefined)).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
  expect(await runScheduledTask(() => Promise.reject(new Error('disk I/O error')))).toBe(
    BackgroundTaskResult.Failed,
  );
});

it('aborts the signal of the expired run and of no earlier run', async () => {
  const signals = [];
  await runScheduledTask(async (signal) => signals.push(signal));

  await runScheduledTask(async (signal) => {
    signals.push(signal);
    expirations.emit();
  });

  expect(signals.map((signal) => signal.aborted)).toEqual([false, true]);
});
