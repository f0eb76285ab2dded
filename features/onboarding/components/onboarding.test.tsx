import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

function launchFirstTime(deviceOptions = {}) {
  return launchApp(
    createTestServices({
      settings: { isOnboardingComplete: false },
      locationStatus: 'undetermined',
      ...deviceOptions,
    }),
  );
}

async function finishOnboarding(locationAnswer) {
  await pressControl('button', 'Continue');
  await pressControl('button', locationAnswer);
  await screen.findByTestId('tab-bar');
}

it.each(['zh-TW', 'zh-HK'])('preselects Traditional Chinese for the locale %s', async (languageTag) => {
  launchFirstTime({ languageTags: [languageTag] });

  expect(await screen.findByRole('radio', { name: '繁體中文' })).toBeChecked();
});

it('switches the interface to the chosen language', async () => {
  launchFirstTime();

  await pressControl('radio', 'ไทย');

  expect(await screen.findByRole('button', { name: 'ดำเนินการต่อ' })).toBeVisible();
});

it('asks for foreground location after the explanation', async () => {
  const { services } = launchFirstTime();

  await finishOnboarding('Enable location');

  expect(services.location.store.getState().status).toBe('while-using');
});

it('does not ask for location after Not now', async () => {
  const { services } = launchFirstTime();

  await finishOnboarding('Not now');

  expect(services.location.store.getState().status).toBe('undetermined');
});

it('opens on Map at the second launch', async () => {
  const { services } = launchFirstTime();
  await finishOnboarding('Not now');
  screen.unmount();

  launchApp(services);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
