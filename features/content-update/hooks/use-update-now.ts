import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { useRuntime } from '@/services/runtime/runtime-context';

import { getContentUpdater } from '../utils/content-updater';
import { describeError } from '../utils/describe-error';

/** Returns the action of "Update now". Its result shows as a toast, also after the user has left Settings. */
export function useUpdateNow(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: getContentUpdater(useRuntime()).updateNow,
    onSuccess: (result) =>
      showToast({
        message:
          result.status === 'failed'
            ? describeError(t, result.errorCode)
            : t(`updates.results.${result.status}`),
      }),
  });
  return mutate;
}
