import { act } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';
import type { TestDeviceOptions } from './test-runtime';
import { storeUserData } from './user-data-fixture';

/** Starts the app, stores `userData` and opens the Saved tab. */
export async function renderSavedTab(
  userData: Parameters<typeof storeUserData>[1] = {},
  options?: TestDeviceOptions,
): ReturnType<typeof renderApp> {
  const app = await renderApp(options);
  await act(() => storeUserData(app.runtime.userDatabase, userData));
  await pressControl('tab', 'Saved');
  return app;
}
