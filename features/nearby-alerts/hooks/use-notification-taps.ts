import { useEffect } from 'react';

import { buildPlaceAppUrl } from '@/core/links/place-links';
import { useRuntime } from '@/services/runtime/runtime-context';

/** Stores the place of a tapped alert as the pending link, which opens once navigation is ready. */
export function useNotificationTaps(): void {
  const { services, pendingLinkStore } = useRuntime();

  useEffect(
    () =>
      services.notifications.subscribeToTaps((placeId) =>
        pendingLinkStore.setState({ url: buildPlaceAppUrl(placeId) }),
      ),
    [services, pendingLinkStore],
  );
}
