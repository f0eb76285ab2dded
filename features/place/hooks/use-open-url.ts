import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/components/primitives/toast-store';
import { useServices } from '@/services/runtime/runtime-context';

/** Returns a function that hands a URL to another app, and shows `failureMessage` when none takes it. */
export function useOpenUrl(failureMessage: string): (url: string) => void {
  const { links } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (url: string) => links.openUrl(url),
    onError: () => showToast({ message: failureMessage }),
  }).mutate;
}
