import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationService, PlaceNotification } from '@/services/notifications/notification-service';

type FakeNotificationsState = {
  status: 'undetermined' | 'denied' | 'granted';
  channelName: string | null;
  /** The notification tray, oldest first. */
  delivered: readonly PlaceNotification[];
};

export type FakeNotifications = NotificationService & {
  store: StoreApi<FakeNotificationsState>;
  /** Removes `notification` from the tray. Without a subscriber, the tap waits for the next app launch. */
  tapNotification(notification: PlaceNotification): void;
};

export function createFakeNotifications(): FakeNotifications {
  const store = createStore<FakeNotificationsState>(() => ({
    status: 'undetermined',
    channelName: null,
    delivered: [],
  }));
  const pendingPlaceIds: string[] = [];
  let tapListener: ((placeId: string) => void) | null = null;

  async function hasPermission(): Promise<boolean> {
    return store.getState().status === 'granted';
  }

  return {
    store,
    hasPermission,
    setChannelName: async (channelName) => store.setState({ channelName }),

    async requestPermission() {
      const { status, channelName } = store.getState();
      if (status === 'undetermined' && channelName !== null) store.setState({ status: 'granted' });
      return hasPermission();
    },

    async postNotification(notification) {
      // Both platforms discard a notification without an error when the permission is missing.
      const { status, delivered } = store.getState();
      if (status === 'granted') store.setState({ delivered: [...delivered, notification] });
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      for (const placeId of pendingPlaceIds.splice(0)) listener(placeId);
      return () => {
        tapListener = null;
      };
    },

    tapNotification(notification) {
      store.setState(({ delivered }) => ({ delivered: delivered.filter((other) => other !== notification) }));
      if (tapListener) tapListener(notification.placeId);
      else pendingPlaceIds.push(notification.placeId);
    },
  };
}
