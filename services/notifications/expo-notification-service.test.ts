import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationService } from './expo-notification-service';

jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'));

const isAndroid = Platform.OS === 'android';

function createResponse(identifier, data = { placeId: 'tour-1' }) {
  return { notification: { request: { identifier, content: { data } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoNotificationService().subscribeToTaps(listener);
  return { listener, emitResponse: Notifications.addNotificationResponseReceivedListener.mock.lastCall[0] };
}

it('requests alerts and sound, and no badge', async () => {
  expect(await createExpoNotificationService().requestPermission()).toBe(true);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it('has no permission when it is granted but notifications are disabled', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true, status: 'denied' });

  expect(await createExpoNotificationService().hasPermission()).toBe(false);
});

it('treats a blocked channel as a missing permission on Android only', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createExpoNotificationService().hasPermission()).toBe(!isAndroid);
});

it('creates the channel on Android only', async () => {
  await createExpoNotificationService().setChannelName('주변 알림');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['nearby-alerts', { name: '주변 알림' }]] : [],
  );
});

it('posts to the channel with the place id as data', async () => {
  await createExpoNotificationService().postNotification({ placeId: 'tour-1', title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true, data: { placeId: 'tour-1' } },
    trigger: { channelId: 'nearby-alerts' },
  });
});

it('shows a banner in the foreground', async () => {
  createExpoNotificationService();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the launch tap once when it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('first'));
  const { listener, emitResponse } = subscribeToTaps();

  emitResponse(createResponse('first'));

  expect(listener.mock.calls).toEqual([['tour-1']]);
});

it('does not report the launch tap at the next launch', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('first'));
  expect(subscribeToTaps().listener).toHaveBeenCalledTimes(1);

  expect(subscribeToTaps().listener).not.toHaveBeenCalled();
});

it('reports taps on two notifications about one place', () => {
  const { listener, emitResponse } = subscribeToTaps();

  emitResponse(createResponse('first'));
  emitResponse(createResponse('second'));

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([null, { placeId: 7 }])('ignores a tap with the data %j', (data) => {
  const { listener, emitResponse } = subscribeToTaps();

  emitResponse(createResponse('first', data));

  expect(listener).not.toHaveBeenCalled();
});
