import { useUpdateCheck } from '@/features/content-update/hooks/use-update-check';
import { usePendingLink } from '@/features/links/hooks/use-pending-link';
import { useLocationTracking } from '@/features/nearby-alerts/hooks/use-location-tracking';
import { usePhotoPrefetch } from '@/features/saved/hooks/use-photo-prefetch';
import { useLocationWatcher } from '@/services/location/use-location-watcher';

/** The work that runs once navigation is ready. It is a leaf, so its state changes re-render no screen. */
export function ForegroundTasks(): null {
  useLocationWatcher();
  useLocationTracking();
  usePendingLink();
  useUpdateCheck();
  usePhotoPrefetch();
  return null;
}
