import { useMutation } from '@tanstack/react-query';

import { isFavoritePlace, toggleFavoritePlace } from '@/features/saved/utils/saved-favorites';
import { useRuntime } from '@/services/runtime/runtime-context';

import { useSavedQuery } from './use-saved-query';

type FavoriteState = Readonly<{ isFavorite: boolean; toggleFavorite: () => void }>;

/** `isFavorite` changes after the commit, so a place shown as saved survives an immediate kill. */
export function useFavorite(placeId: string): FavoriteState {
  const runtime = useRuntime();
  const { data: isFavorite = false } = useSavedQuery(['is-favorite', placeId], () =>
    isFavoritePlace(runtime, placeId),
  );
  const { mutate } = useMutation({ mutationFn: () => toggleFavoritePlace(runtime, placeId) });
  return { isFavorite, toggleFavorite: () => mutate() };
}
