import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { insertFavorites, type Favorite } from '@/core/user-data/favorites';
import { removeFavoritePlace } from '@/features/saved/utils/saved-favorites';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useUserDataMutation } from '@/services/runtime/use-user-data';

/** Returns a function that removes the favourite of a place id and offers Undo. */
export function useRemoveFavorite(): UseMutateFunction<Favorite[], Error, string> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { mutate: restoreFavorites } = useUserDataMutation(insertFavorites);

  return useMutation({
    mutationFn: (placeId: string) => removeFavoritePlace(runtime, placeId),
    onSuccess: (deletedRows) =>
      showToast({
        message: t('saved.favorites.removed'),
        action: { label: t('saved.undo'), onPress: () => restoreFavorites(deletedRows) },
      }),
  }).mutate;
}
