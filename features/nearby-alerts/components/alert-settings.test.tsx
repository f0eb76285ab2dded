import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/dev/testing/render-app';
import { getPositionAt } from '@/dev/testing/tracked-device';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('button', 'Settings');
  await screen.findByRole('switch', { name: 'Nearby alerts' });
  return app;
}

function setSwitch(name, isOn) {
  return fireEventAsync(screen.getByRole('switch', { name }), 'valueChange', isOn);
}

function waitForAlertSwitch(isOn) {
  return screen.findByRole('switch', { name: 'Nearby alerts', checked: isOn });
}

async function enableAlerts() {
  await setSwitch('Nearby alerts', true);
  await pressControl('button', 'Continue');
}

async function changeInBackground(services, serviceName, changes) {
  await act(async () => services.appState.setActive(false));
  services[serviceName].store.setState(changes);
  await act(async () => services.appState.setActive(true));
}

it('shows no system prompt when the explanation is declined', async () => {
  const { services } = await openSettings();

  await setSwitch('Nearby alerts', true);
  expect(await screen.findByText(/even when the app is closed/)).toBeOnTheScreen();
  await pressControl('button', 'Not now');

  await waitForAlertSwitch(false);
  expect(services.notifications.store.getState().status).toBe('undetermined');
  expect(services.location.store.getState().status).toBe('while-using');
});

it('asks for location, notifications and background location in that order', async () => {
  const { services } = await openSettings({ locationStatus: 'undetermined' });
  const prompts = [
    jest.spyOn(services.location, 'requestForegroundPermission'),
    jest.spyOn(services.notifications, 'requestPermission'),
    jest.spyOn(services.location, 'requestBackgroundPermission'),
  ];

  await enableAlerts();

  await waitForAlertSwitch(true);
  const [foregroundOrder, notificationOrder, backgroundOrder] = prompts.map(
    (prompt) => prompt.mock.invocationCallOrder[0],
  );
  expect(foregroundOrder).toBeLessThan(notificationOrder);
  expect(notificationOrder).toBeLessThan(backgroundOrder);
});

describe.each([
  ['location', { status: 'denied' }, /^Alerts are off because Dapsa has no access/],
  ['location', { isPrecise: false }, /^Alerts are off because your location is approximate/],
  ['location', { status: 'while-using', acceptsPrompts: false }, /^Alerts are off because .* “Always”/],
  ['notifications', { status: 'denied' }, /^Alerts are off because notifications/],
])('with %s %j', (serviceName, changes, expectedReason) => {
  it('keeps alerts off and says why', async () => {
    const { services } = await openSettings();
    services[serviceName].store.setState(changes);

    await enableAlerts();

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    await waitForAlertSwitch(false);
    expect(services.notifications.store.getState().delivered).toEqual([]);
  });

  it('turns alerts and tracking off on resume', async () => {
    const { services } = await openSettings({ settings: { autoVisitOn: false } });
    await enableAlerts();
    await waitForAlertSwitch(true);

    await changeInBackground(services, serviceName, changes);

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    await waitForAlertSwitch(false);
    expect(services.tracking.store.getState().notice).toBeNull();
  });
});

it('turns alerts on after the permission is granted in the system settings', async () => {
  const { services } = await openSettings({ locationStatus: 'always', settings: { alertsOn: true } });
  const openSystemSettings = jest.spyOn(services, 'openSystemSettings').mockResolvedValue();

  await pressControl('button', 'Open system settings');
  await changeInBackground(services, 'notifications', { status: 'granted' });

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
  await waitForAlertSwitch(true);
});

it('withdraws the choice of alerts on "Keep off"', async () => {
  const { runtime } = await openSettings({ settings: { alertsOn: true } });

  await pressControl('button', 'Keep off');

  await waitFor(() => expect(screen.queryByText(/^Alerts are off/)).toBeNull());
  expect(runtime.settings.store.getState().alertsOn).toBe(false);
});

it('alerts at once when the radius grows to include a site', async () => {
  const { services } = await openSettings({ position: getPositionAt(4500) });
  await enableAlerts();
  await waitForAlertSwitch(true);
  expect(services.notifications.store.getState().delivered).toEqual([]);

  const slider = screen.getByTestId('radius-slider', { includeHiddenElements: true });
  await fireEventAsync(slider, 'slidingComplete', slider.props.maximumValue);

  await waitFor(() =>
    expect(services.notifications.store.getState().delivered).toEqual([
      { placeId: 'tour-1', title: 'Test Site', body: 'Historic site · 4.5 km away' },
    ]),
  );
});

it.each([
  [1000, 'increment', '1.5 km'],
  [300, 'decrement', '200 m'],
  [200, 'decrement', '200 m'],
  [5000, 'increment', '5.0 km'],
])('from %d m, the screen reader action %s gives %s', async (radiusM, actionName, text) => {
  await openSettings({ settings: { radiusM } });
  const control = screen.getByRole('adjustable', { name: 'Alert radius' });

  await fireEventAsync(control, 'accessibilityAction', { nativeEvent: { actionName } });

  await waitFor(() => expect(control).toHaveAccessibilityValue({ text }));
});

it('stores the chosen frequency', async () => {
  const { runtime } = await openSettings();

  await pressControl('button', /Alert frequency/);
  await pressControl('radio', /At most every 6 hours/);

  await waitFor(() => expect(runtime.settings.store.getState().frequencyMin).toBe(360));
});

it('says that visits need the open app until "always" is granted', async () => {
  const { services } = await openSettings();
  await screen.findByText(/only while the app is open/);

  await pressControl('button', 'Allow access');
  await pressControl('button', 'Continue');

  await waitFor(() => expect(screen.queryByText(/only while the app is open/)).toBeNull());
  expect(services.notifications.store.getState().status).toBe('undetermined');
});

it('offers the system settings after "always" is refused for visits', async () => {
  const { services } = await openSettings();
  services.location.store.setState({ acceptsPrompts: false });

  await pressControl('button', 'Allow access');
  await pressControl('button', 'Continue');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
