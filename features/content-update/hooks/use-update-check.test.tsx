import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/core/calendar/korea-date';
import { launchApp, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';
import { startUpdateServer } from '@/dev/testing/update-server';

import { getContentUpdater } from '../utils/content-updater';

let server, config;

beforeEach(async () => {
  server = await startUpdateServer();
  config = { apiBaseUrl: server.url };
  await server.publishCatalog({ contentVersion: 2 });
});

function expectUpdateToVersion(runtime, expectedVersion) {
  return waitFor(() => {
    expect(runtime.catalog.store.getState().version).toBe(expectedVersion);
    expect(getContentUpdater(runtime).store.getState().progress).toBeNull();
  });
}

it('schedules the background task at launch', async () => {
  const { services } = await renderApp({ config });

  await waitFor(() => expect(services.periodicTask.store.getState().isScheduled).toBe(true));
});

it('updates at launch and on a resume a day later', async () => {
  const { services, runtime } = await renderApp({ config, connectionType: 'wifi' });
  await expectUpdateToVersion(runtime, 2);
  await act(async () => {
    services.appState.setActive(false);
    services.clock.advanceBy(DAY_MS);
    await server.publishCatalog({ contentVersion: 3 });
  });

  await act(async () => services.appState.setActive(true));

  await expectUpdateToVersion(runtime, 3);
});

it('updates when Wi-Fi connects while the app is open', async () => {
  const { services, runtime } = await renderApp({ config, connectionType: 'metered' });

  await act(async () => services.network.setConnectionType('wifi'));

  await expectUpdateToVersion(runtime, 2);
});

it('sends nothing during onboarding', async () => {
  const services = createTestServices({
    config,
    connectionType: 'wifi',
    settings: { isOnboardingComplete: false },
  });
  launchApp(services);
  await screen.findByRole('button', { name: 'Continue' });

  await act(() => services.periodicTask.runTask());

  expect(server.requestUrls).toEqual({ latest: [], archive: [], events: [] });
});
