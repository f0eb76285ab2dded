import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DapsaApp } from '@/app/app';
import { registerBackgroundTasks } from '@/app/register-background-tasks';
import { createRuntime, type Runtime } from '@/services/runtime/runtime';

import { createTestServices, type TestDeviceOptions, type TestServices } from './test-runtime';
import { wrapInAct } from './wrap-in-act';

type RenderedApp = { services: TestServices; runtime: Runtime };

/** Mounts the React tree. A second call on the same `runtime` simulates an activity that Android recreates. */
export function mountApp(runtime: Runtime): void {
  render(<DapsaApp runtime={runtime} />, { wrapper: SafeAreaProvider });
}

/** Starts the app as the entry point does. A second call on the same `services` simulates a restart. */
export function launchApp(services: TestServices): RenderedApp {
  const runtime = createRuntime(services);
  // The location watcher writes from promises that a test cannot await.
  runtime.locationStore.setState = wrapInAct(runtime.locationStore.setState);
  registerBackgroundTasks(runtime);
  mountApp(runtime);
  return { services, runtime };
}

/** Starts the app on a new test device and waits for the tabs. */
export async function renderApp(options?: TestDeviceOptions): Promise<RenderedApp> {
  const app = launchApp(createTestServices(options));
  // A launch link can cover the tabs before the first poll.
  await screen.findByTestId('tab-bar', { includeHiddenElements: true });
  await waitFor(() => expect(app.runtime.locationStore.getState().permission).not.toBeNull());
  return app;
}

export async function pressControl(
  role: 'button' | 'tab' | 'checkbox' | 'radio' | 'link',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** The names on the visible place rows and cards, in order. */
export function listPlaceNames(): string[] {
  return screen.queryAllByTestId('place-name').map((element) => element.props.children);
}
