import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/primitives/icon-row';
import { OptionList } from '@/components/primitives/option-list';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import { ALERT_FREQUENCIES_MIN, type Settings } from '@/core/settings/settings';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

export function FrequencyRow(): ReactNode {
  const { t } = useTranslation();
  const frequencyMin = useSetting('frequencyMin');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectFrequency(value: Settings['frequencyMin']): void {
    setIsSheetOpen(false);
    updateSettings({ frequencyMin: value });
  }

  return (
    <>
      <ActionRow
        icon="timer-outline"
        title={t('alerts.frequency.title')}
        subtitle={t(`alerts.frequency.options.${frequencyMin}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('alerts.frequency.title')} onClose={() => setIsSheetOpen(false)}>
          <OptionList
            options={ALERT_FREQUENCIES_MIN.map((value) => ({
              value,
              label: t(`alerts.frequency.options.${value}`),
            }))}
            selectedValue={frequencyMin}
            onSelect={selectFrequency}
          />
          <Typography variant="caption" color="secondaryText">
            {t('alerts.frequency.hint')}
          </Typography>
        </Sheet>
      )}
    </>
  );
}
