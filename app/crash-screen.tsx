import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { SetupScreen } from '@/components/navigation/setup-screen';
import { ErrorState } from '@/components/primitives/status-views';

export function CrashScreen({ resetErrorBoundary }: Readonly<FallbackProps>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function restartApp(): void {
    queryClient.clear();
    resetErrorBoundary();
  }

  return (
    <SetupScreen>
      <ErrorState title={t('common.crash.title')} message={t('common.crash.message')} onRetry={restartApp} />
    </SetupScreen>
  );
}
