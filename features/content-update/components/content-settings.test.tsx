import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { DAY_MS } from '@/core/calendar/korea-date';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import { setLastCheckAt, setLastError, setUnsupportedRelease } from '@/core/user-data/content-meta';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { launchApp, listPlaceNames, pressControl } from '@/dev/testing/render-app';
import { createUpdateFixture } from '@/dev/testing/update-fixture';

/** Opens Settings from Saved on a device that has had its automatic check today. */
async function openSettings(options?, writeContentMeta?) {
  const { server, services, runtime } = await createUpdateFixture(options);
  await runtime.userDatabase.write(async (database) => {
    await setLastCheckAt(database, services.clock.getNow());
    await writeContentMeta?.(database);
  });
  launchApp(services);
  await pressControl('tab', 'Saved');
  await pressControl('button', 'Settings');
  await screen.findByText('Content version');
  return { server, services };
}

function storeRefusedSchema(schemaVersion) {
  return async (database) => {
    await setUnsupportedRelease(database, 2, schemaVersion);
    await setLastError(database, 'unsupported_schema');
  };
}

const getCard = () => within(screen.getByTestId('content-settings'));

it('shows a Unix-time version with its date', async () => {
  await openSettings({ catalog: { contentVersion: Date.parse('2027-01-05T03:00:00Z') / 1000 } });

  expect(screen.getByText('Jan 5, 2027 edition (1799118000)')).toBeVisible();
});

it('says that Wi-Fi is needed on cellular, sends nothing and keeps the version', async () => {
  const { server } = await openSettings({ connectionType: 'metered' });
  await act(() => server.publishCatalog({ contentVersion: 2 }));

  await pressControl('button', 'Update now');

  expect(await screen.findByText(/Wi-Fi is needed/)).toBeVisible();
  expect(screen.getByText('Version 1')).toBeVisible();
  expect(server.requestUrls).toEqual({ latest: [], archive: [], events: [] });
});

it('says that the guide is up to date and removes the last error', async () => {
  await openSettings({}, (database) => setLastError(database, 'wifi_lost'));
  expect(screen.getByText(/Wi-Fi was lost/)).toBeVisible();

  await pressControl('button', 'Update now');

  expect(await screen.findByText('Your guide is up to date.')).toBeVisible();
  await waitFor(() => expect(screen.queryAllByText('Could not update').length).toBe(0));
});

it('shows the new version and date, and refreshes an open screen', async () => {
  const { server, services } = await openSettings();
  await act(() =>
    server.publishCatalog({
      contentVersion: 2,
      places: [createPlace({ id: 'tour-1', name: 'Renamed Site' })],
    }),
  );
  await act(async () => services.clock.advanceBy(DAY_MS - 1));

  await pressControl('button', 'Update now');

  expect(await screen.findByText('Your guide has been updated.')).toBeVisible();
  expect(await screen.findByText('Version 2')).toBeVisible();
  expect(screen.getByText('Jan 9, 2027')).toBeVisible();
  await pressControl('button', 'Back');
  await waitFor(() => expect(listPlaceNames()).toEqual(['Renamed Site']));
});

it('shows the running download after Settings is reopened, and joins it', async () => {
  const { server } = await openSettings();
  const transfer = server.pauseDownload(await act(() => server.publishCatalog({ contentVersion: 2 })));
  await pressControl('button', 'Update now');
  await screen.findByText('50%');

  await pressControl('button', 'Back');
  await pressControl('button', 'Settings');
  await pressControl('button', 'Update now');

  expect(screen.getByRole('progressbar', { name: 'Downloading…', value: { now: 50 } })).toBeVisible();
  (await transfer).resume();
  await screen.findByText('Your guide has been updated.');
  expect(server.requestUrls.archive).toHaveLength(1);
});

it('shows the reason for a failure', async () => {
  const { server } = await openSettings();
  server.routeOverrides.latest = (_request, response) => response.send('<h1>Sign in</h1>');

  await pressControl('button', 'Update now');

  expect(await getCard().findByText(/this Wi-Fi needs you to sign in/)).toBeVisible();
});

it('shows a general message for an error code of another app version', async () => {
  await openSettings({}, (database) => setLastError(database, 'retired_code'));

  expect(screen.getByText(/Something went wrong/)).toBeVisible();
});

it('asks for an app update after a release with a newer schema', async () => {
  await openSettings({}, storeRefusedSchema(CATALOG_SCHEMA_VERSION + 1));

  expect(screen.getByText(/Update Dapsa in your app store/)).toBeVisible();
});

it('stops asking once the app supports that schema', async () => {
  await openSettings({}, storeRefusedSchema(CATALOG_SCHEMA_VERSION));

  expect(screen.queryByText(/Update Dapsa in your app store|Could not update/)).toBeNull();
});

it('sends no event after the analytics switch is turned off', async () => {
  const { server } = await openSettings();

  await fireEventAsync(screen.getByLabelText('Anonymous statistics'), 'valueChange', false);
  await pressControl('button', 'Update now');

  await screen.findByText('Your guide is up to date.');
  expect(server.requestUrls.events).toEqual([]);
});
