import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl, renderApp } from '@/dev/testing/render-app';
import { createTestServices, launchRuntime, replaceBundledCatalog } from '@/dev/testing/test-runtime';

function stallNextUnzip(services, fraction) {
  jest
    .spyOn(services.files, 'unzipArchive')
    .mockImplementationOnce((_archivePath, _directory, onProgress) => {
      onProgress(fraction);
      return new Promise(() => undefined);
    });
}

it('shows the progress of the unzip', async () => {
  const services = createTestServices();
  stallNextUnzip(services, 0.4);

  launchApp(services);

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeVisible();
});

it('says that an install was killed part-way and starts again', async () => {
  const services = createTestServices();
  stallNextUnzip(services, 0.4);
  launchApp(services);
  await screen.findByRole('progressbar', { value: { now: 40 } });
  screen.unmount();
  stallNextUnzip(services, 0.1);

  launchApp(services);

  await screen.findByRole('progressbar', { value: { now: 10 } });
  expect(screen.getByText(/Setup was interrupted/)).toBeVisible();
});

it('installs on retry after a full disk', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValueOnce(0);
  launchApp(services);
  await screen.findByText('Not enough storage');

  await pressControl('button', 'Try again');

  expect(await screen.findByTestId('tab-bar')).toBeVisible();
});

it('keeps the installed catalog when a newer bundled one does not fit', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValue(0);

  const { runtime } = launchApp(replaceBundledCatalog(services, { contentVersion: 2 }));

  await screen.findByTestId('tab-bar');
  expect(runtime.catalog.store.getState().version).toBe(1);
});

it('reinstalls the bundled catalog when a read finds damage', async () => {
  const { runtime, services } = await renderApp();
  const unzipArchive = jest.spyOn(services.files, 'unzipArchive');

  await act(() =>
    runtime.catalog
      .read(() => Promise.reject(new Error('database disk image is malformed')))
      .catch(() => undefined),
  );

  await waitFor(() => expect(unzipArchive).toHaveBeenCalledTimes(1));
  expect(await screen.findByTestId('tab-bar')).toBeVisible();
});
