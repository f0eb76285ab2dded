import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createToastStore, ToastContext } from '@/components/primitives/toast-store';
import { createI18n } from '@/core/i18n/create-i18n';
import type { Runtime } from '@/services/runtime/runtime';
import { RuntimeContext } from '@/services/runtime/runtime-context';

import { createQueryClient, reloadUserData } from './query-client';
import { ThemeRoot } from './theme-root';

export function Providers({
  runtime,
  children,
}: Readonly<PropsWithChildren<{ runtime: Runtime }>>): ReactNode {
  const language = useStore(runtime.settings.store, (settings) => settings.language);
  const i18n = useMemo(() => createI18n(language), [language]);
  const [toastStore] = useState(createToastStore);
  const [queryClient] = useState(() =>
    createQueryClient(() => {
      const { t } = createI18n(runtime.settings.store.getState().language);
      toastStore.getState().showToast({ message: t('common.actionFailed') });
    }),
  );

  useEffect(
    () => runtime.userDatabase.subscribe(() => void reloadUserData(queryClient)),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ToastContext value={toastStore}>
            <ThemeRoot>{children}</ThemeRoot>
          </ToastContext>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
