import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

async function openSettingsRow(name, services = createTestServices()) {
  launchApp(services);
  await pressControl('button', 'Settings');
  await pressControl('button', name);
}

it.each(['Map', 'Explore', 'Festivals', 'History', 'Saved'])('opens from the gear on %s', async (tabName) => {
  await renderApp();
  await pressControl('tab', tabName);

  await pressControl('button', 'Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('applies the chosen language at once and after a restart', async () => {
  const services = createTestServices();
  await openSettingsRow(/Language/, services);

  await pressControl('radio', '日本語');
  await screen.findByRole('heading', { name: '設定' });
  screen.unmount();
  launchApp(services);

  expect(await screen.findByRole('tab', { name: '保存済み' })).toBeVisible();
});

it.each([
  ['Dark', 'dark'],
  ['System', 'unspecified'],
])('passes the theme %s to native controls as %s', async (label, expectedScheme) => {
  const services = {
    ...createTestServices({ settings: { themeMode: 'light' } }),
    setNativeColorScheme: jest.fn(),
  };
  await openSettingsRow(/Theme/, services);

  await pressControl('radio', label);

  await waitFor(() => expect(services.setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme));
});

it('credits the publishers and states that a model wrote the guide text', async () => {
  await openSettingsRow('About Dapsa');

  expect(await screen.findByText('Korea Tourism Organization')).toBeVisible();
  expect(screen.getByText(/written by an AI language model/)).toBeVisible();
});

it('states the precision and retention of analytics', async () => {
  await openSettingsRow('Privacy');

  expect(await screen.findByText(/rounded to 0\.1°.* 90 days/)).toBeVisible();
});

it('shows the text of a licence', async () => {
  await openSettingsRow('Licences');

  await pressControl('button', 'Lexend');

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
