import { useMutation } from '@tanstack/react-query';

import type { Visit } from '@/core/user-data/visits';
import { hasVisitOnDate, loadPlaceVisits, markPlaceVisited } from '@/features/saved/utils/saved-visits';
import { useKoreaToday } from '@/services/clock/use-korea-today';
import { useRuntime } from '@/services/runtime/runtime-context';

import { useSavedQuery } from './use-saved-query';

type PlaceVisitsState = Readonly<{
  /** Newest first. */
  visits: readonly Visit[];
  isVisitedToday: boolean;
  markVisited: () => void;
}>;

/** For a nested item, reads and records the visits of its parent. */
export function usePlaceVisits(placeId: string): PlaceVisitsState {
  const runtime = useRuntime();
  const today = useKoreaToday();
  const { data: visits = [] } = useSavedQuery(['place-visits', placeId], () =>
    loadPlaceVisits(runtime, placeId),
  );
  const { mutate } = useMutation({ mutationFn: () => markPlaceVisited(runtime, placeId) });
  return { visits, isVisitedToday: hasVisitOnDate(visits, today), markVisited: () => mutate() };
}
