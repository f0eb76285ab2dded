import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { deleteVisit, insertVisit, type Visit } from '@/core/user-data/visits';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useUserDataMutation } from '@/services/runtime/use-user-data';

/** Returns a function that deletes a visit and offers Undo. */
export function useRemoveVisit(): UseMutateFunction<void, Error, Visit> {
  const { t } = useTranslation();
  const { userDatabase } = useRuntime();
  const showToast = useShowToast();
  const { mutate: restoreVisit } = useUserDataMutation(insertVisit);

  return useMutation({
    mutationFn: (visit: Visit) => userDatabase.write((database) => deleteVisit(database, visit.id)),
    onSuccess(_result, visit) {
      userDatabase.notifyChange();
      showToast({
        message: t('saved.visits.removed'),
        action: { label: t('saved.undo'), onPress: () => restoreVisit(visit) },
      });
    },
  }).mutate;
}
