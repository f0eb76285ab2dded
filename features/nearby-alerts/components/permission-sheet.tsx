import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/button';
import { IconRow } from '@/components/primitives/icon-row';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import type { LocationFeature } from '@/features/nearby-alerts/utils/permissions';

type PermissionSheetProps = Readonly<{
  feature: LocationFeature;
  onContinue: (feature: LocationFeature) => void;
  onClose: () => void;
}>;

/** Explains the use of background location before the system prompts. */
export function PermissionSheet({ feature, onContinue, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t(`alerts.features.${feature}.title`)} onClose={onClose}>
      <Typography>{t(`alerts.features.${feature}.explanation`)}</Typography>
      {feature === 'alerts' && (
        <IconRow
          icon="notifications-outline"
          title={t('alerts.steps.notifications.title')}
          subtitle={t('alerts.steps.notifications.hint')}
        />
      )}
      <IconRow
        icon="navigate-outline"
        title={t('alerts.steps.location.title')}
        subtitle={t('alerts.steps.location.hint')}
      />
      <Button label={t('common.continue')} onPress={() => onContinue(feature)} />
      <Button variant="text" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
