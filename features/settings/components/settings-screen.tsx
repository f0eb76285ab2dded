import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Card } from '@/components/primitives/card';
import { ActionRow } from '@/components/primitives/icon-row';
import { Section } from '@/components/primitives/section';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { ContentSettings } from '@/features/content-update/components/content-settings';
import { AlertSettings } from '@/features/nearby-alerts/components/alert-settings';
import { PersonalDataSettings } from '@/features/personal-data/components/personal-data-settings';

import { GeneralSettings } from './general-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <StackScreen title={t('common.settings')}>
      <GeneralSettings />
      <AlertSettings />
      <ContentSettings />
      <PersonalDataSettings />
      <Section title={t('settings.information')}>
        <Card>
          <ActionRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ActionRow
            icon="shield-checkmark-outline"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ActionRow
            icon="document-text-outline"
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </Section>
    </StackScreen>
  );
}
