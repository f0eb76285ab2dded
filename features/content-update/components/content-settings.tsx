import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/card';
import { SwitchRow } from '@/components/primitives/icon-row';
import { Section } from '@/components/primitives/section';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

import { ContentStatusRows } from './content-status-rows';
import { UpdateControl } from './update-control';

export function ContentSettings(): ReactNode {
  const { t } = useTranslation();
  const analyticsOn = useSetting('analyticsOn');
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('updates.title')}>
      <Card testID="content-settings">
        <ContentStatusRows />
        <UpdateControl />
        <SwitchRow
          icon="stats-chart-outline"
          title={t('updates.analytics.title')}
          subtitle={t('updates.analytics.hint')}
          isOn={analyticsOn}
          onChange={(isOn) => updateSettings({ analyticsOn: isOn })}
        />
      </Card>
    </Section>
  );
}
