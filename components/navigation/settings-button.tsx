import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/icon-button';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import type { ColorName } from '@/core/theme/tokens';

export function SettingsButton({ fill }: Readonly<{ fill?: ColorName }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('common.settings')}
      fill={fill}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
