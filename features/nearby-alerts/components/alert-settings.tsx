import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/card';
import { SwitchRow } from '@/components/primitives/icon-row';
import { Section } from '@/components/primitives/section';
import { useAlertSettings } from '@/features/nearby-alerts/hooks/use-alert-settings';

import { FrequencyRow } from './frequency-row';
import { PermissionNotice } from './permission-notice';
import { PermissionSheet } from './permission-sheet';
import { RadiusRow } from './radius-row';

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const state = useAlertSettings();
  const systemSettingsAction = { label: t('alerts.openSystemSettings'), onPress: state.openSystemSettings };
  const visitPromptAction = { label: t('alerts.allowAccess'), onPress: () => state.setVisitsOn(true) };

  return (
    <Section title={t('alerts.title')}>
      <Card>
        <SwitchRow
          icon="notifications-outline"
          title={t('alerts.features.alerts.title')}
          subtitle={t('alerts.features.alerts.hint')}
          isOn={state.areAlertsOn}
          onChange={state.setAlertsOn}
        />
        {state.missingAlertPermission && (
          <PermissionNotice
            isBlocking
            message={t(`alerts.features.alerts.missing.${state.missingAlertPermission}`)}
            action={systemSettingsAction}
            dismissAction={{ label: t('alerts.keepOff'), onPress: () => state.setAlertsOn(false) }}
          />
        )}
        <RadiusRow />
        <FrequencyRow />
        <SwitchRow
          icon="footsteps-outline"
          title={t('alerts.features.visits.title')}
          subtitle={t('alerts.features.visits.hint')}
          isOn={state.areVisitsOn}
          onChange={state.setVisitsOn}
        />
        {state.missingVisitPermission && (
          <PermissionNotice
            isBlocking={state.missingVisitPermission !== 'background'}
            message={t(`alerts.features.visits.missing.${state.missingVisitPermission}`)}
            action={state.canPromptForVisits ? visitPromptAction : systemSettingsAction}
          />
        )}
      </Card>

      {state.explainedFeature && (
        <PermissionSheet
          feature={state.explainedFeature}
          onContinue={state.acceptExplanation}
          onClose={state.closeExplanation}
        />
      )}
    </Section>
  );
}
