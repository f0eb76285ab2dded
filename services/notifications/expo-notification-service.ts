import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from './notification-service';

const CHANNEL_ID = 'nearby-alerts';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a notification without sound.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // On Android `granted` stays true while the app's notifications are disabled; `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked());
}

export function createExpoNotificationService(): NotificationService {
  // Without a handler, a notification posted in the foreground is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let lastTappedId: string | null = null;

  return {
    hasPermission,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return hasPermission();
    },

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    async postNotification({ placeId, title, body }) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { placeId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        const placeId = content.data?.placeId;
        // The tap that launches the app can arrive both as the last response and as an event.
        if (identifier === lastTappedId || typeof placeId !== 'string') return;
        lastTappedId = identifier;
        listener(placeId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
