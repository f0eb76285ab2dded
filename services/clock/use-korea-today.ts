import { useSyncExternalStore } from 'react';

import { getKoreaDate, type IsoDate } from '@/core/calendar/korea-date';
import { useServices } from '@/services/runtime/runtime-context';

/** Today's date in Korea. It changes at Korean midnight while the component is mounted. */
export function useKoreaToday(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getKoreaDate(clock.getNow()));
}
