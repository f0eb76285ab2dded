import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupScreen, SetupTitle } from '@/components/navigation/setup-screen';
import { BrandMark } from '@/components/primitives/brand-mark';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { ErrorState } from '@/components/primitives/status-views';
import { Typography } from '@/components/primitives/typography';
import { useServices } from '@/services/runtime/runtime-context';

import { CatalogInstallError } from '../utils/catalog-install-error';
import { RESERVED_BYTES } from '../utils/install-catalog';
import type { SetupProgress } from '../utils/prepare-catalog';

export function InstallProgress({ progress }: Readonly<{ progress: SetupProgress }>): ReactNode {
  const { t } = useTranslation();
  return (
    <SetupScreen>
      <BrandMark />
      <SetupTitle>{t('onboarding.install.title')}</SetupTitle>
      <Typography color="secondaryText">
        {t(progress.wasInterrupted ? 'onboarding.install.interrupted' : 'onboarding.install.message')}
      </Typography>
      <ProgressBar fraction={progress.fraction} label={t('onboarding.install.title')} />
    </SetupScreen>
  );
}

export function InstallFailure({
  error,
  onRetry,
}: Readonly<{ error: Error; onRetry: () => void }>): ReactNode {
  const { t } = useTranslation();
  const { size, databaseSize } = useServices().bundledCatalog.manifest;
  const megabytes = Math.ceil((size + databaseSize + RESERVED_BYTES) / 1_000_000);
  const isDiskFull = error instanceof CatalogInstallError && error.code === 'disk_full';

  return (
    <SetupScreen>
      <ErrorState
        title={t(isDiskFull ? 'onboarding.install.diskFull.title' : 'onboarding.install.failed.title')}
        message={
          isDiskFull
            ? t('onboarding.install.diskFull.message', { megabytes })
            : t('onboarding.install.failed.message')
        }
        onRetry={onRetry}
      />
    </SetupScreen>
  );
}
