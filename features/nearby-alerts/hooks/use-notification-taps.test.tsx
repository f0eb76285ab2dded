import { act, screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

const NOTIFICATION = { placeId: 'tour-1', title: 'Test Site', body: 'Historic site · 300 m away' };

it('opens the place of an alert that is tapped while the app runs', async () => {
  const { services } = await renderApp();

  await act(async () => services.notifications.tapNotification(NOTIFICATION));

  expect(await screen.findByRole('heading', { name: 'Test Site' })).toBeOnTheScreen();
});

it('opens the place once when a tap launches a killed app, and not at the next launch', async () => {
  const services = createTestServices();
  services.notifications.tapNotification(NOTIFICATION);

  launchApp(services);
  expect(await screen.findAllByTestId('place-detail', { includeHiddenElements: true })).toHaveLength(1);

  await screen.unmountAsync();
  const { runtime } = launchApp(services);
  expect(runtime.pendingLinkStore.getState().url).toBeNull();
  await screen.findByTestId('tab-bar');
  expect(screen.queryByTestId('place-detail')).toBeNull();
});
