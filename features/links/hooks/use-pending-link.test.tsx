import { act, screen, waitFor } from '@testing-library/react-native';

import { createPlace } from '@/dev/testing/catalog-fixture';
import { launchApp, mountApp, pressControl, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

const DEVELOPMENT_CLIENT_URL = 'dapsa://expo-development-client/?url=http%3A%2F%2F127.0.0.1%3A8081';

const catalog = {
  places: [
    createPlace({ id: 'tour-1', name: 'North Palace', mergedIds: ['khs-9'] }),
    createPlace({ id: 'tour-2', name: 'South Gate' }),
  ],
};

function launchWithUrl(launchUrl, options = {}) {
  return launchApp(createTestServices({ catalog, launchUrl, ...options }));
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function finishOnboarding() {
  await pressControl('button', 'Continue');
  await pressControl('button', 'Not now');
}

it('opens a shared link on another device (acceptance check 10)', async () => {
  const { sharing } = launchWithUrl('dapsa://place/tour-1').services;
  await pressControl('button', 'Share');
  await waitFor(() =>
    expect(sharing.store.getState().lastSharedLink).toEqual({
      title: 'North Palace',
      url: 'https://dapsa.example/place/tour-1',
    }),
  );
  screen.unmount();

  launchWithUrl(sharing.store.getState().lastSharedLink.url);

  expect(await findHeading('North Palace')).toBeVisible();
});

it('leads Back to Map after a cold start', async () => {
  launchWithUrl('dapsa://place/tour-1');
  await findHeading('North Palace');

  await pressControl('button', 'Back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

it('leads Back to Map after links that arrive over another tab and another place', async () => {
  const { services } = await renderApp({ catalog });
  await pressControl('tab', 'Saved');
  act(() => services.links.receiveUrl('dapsa://place/tour-1'));
  await findHeading('North Palace');
  act(() => services.links.receiveUrl('https://dapsa.example/place/tour-2'));
  await findHeading('South Gate');

  await pressControl('button', 'Back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

describe('before onboarding', () => {
  const firstLaunch = { settings: { isOnboardingComplete: false }, locationStatus: 'undetermined' };

  it('holds the link of the landing page until onboarding ends', async () => {
    launchWithUrl('dapsa://place/tour-1', firstLaunch);

    await finishOnboarding();

    expect(await findHeading('North Palace')).toBeVisible();
  });

  it('keeps the link when an unrelated URL follows it', async () => {
    const { services } = launchWithUrl('dapsa://place/tour-1', firstLaunch);

    act(() => services.links.receiveUrl(DEVELOPMENT_CLIENT_URL));
    await finishOnboarding();

    expect(await findHeading('North Palace')).toBeVisible();
  });
});

it('clears a link that it has opened', async () => {
  const { runtime } = launchWithUrl('dapsa://place/tour-1');

  await findHeading('North Palace');

  expect(runtime.pendingLinkStore.getState().url).toBeNull();
});

it.each([
  ['link', ({ links }) => links.receiveUrl('dapsa://place/tour-1'), 'place-detail'],
  ['widget tap', ({ links }) => links.receiveUrl('dapsa://history'), 'history-date'],
  [
    'notification tap',
    ({ notifications }) => notifications.tapNotification({ placeId: 'tour-1' }),
    'place-detail',
  ],
])('does not open a %s again when the activity is recreated', async (_source, deliverLink, testId) => {
  const { services, runtime } = await renderApp({ catalog });
  await act(async () => deliverLink(services));
  await screen.findByTestId(testId);
  await screen.unmountAsync();
  const pendingLinkListener = jest.fn();
  runtime.pendingLinkStore.subscribe(pendingLinkListener);

  mountApp(runtime);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(pendingLinkListener).not.toHaveBeenCalled();
});

it('opens the same link when it arrives again', async () => {
  const { services } = launchWithUrl('dapsa://place/tour-1');
  await findHeading('North Palace');
  await pressControl('button', 'Back');

  act(() => services.links.receiveUrl('dapsa://place/tour-1'));

  expect(await findHeading('North Palace')).toBeVisible();
});

it('resolves a merged id', async () => {
  launchWithUrl('https://dapsa.example/place/khs-9');

  expect(await findHeading('North Palace')).toBeVisible();
});

it.each(['tour-404', '%E0%A4%A'])('shows the message and goes to Map for the id %s', async (encodedId) => {
  const { services } = await renderApp({ catalog });
  await pressControl('tab', 'Saved');

  act(() => services.links.receiveUrl(`https://dapsa.example/place/${encodedId}`));

  expect(await screen.findByText('This place is not available')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('opens History on the Korea date', async () => {
  launchWithUrl('dapsa://history', { now: '2027-02-28T15:00:00Z' });

  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeVisible();
  expect(await screen.findByTestId('history-date')).toHaveTextContent(/Mar 1(?!\d)/);
});
