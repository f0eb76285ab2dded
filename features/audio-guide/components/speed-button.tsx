import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionList } from '@/components/primitives/option-list';
import { Sheet } from '@/components/primitives/sheet';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { PLAYBACK_RATES, type Settings } from '@/core/settings/settings';
import { SPACING } from '@/core/theme/tokens';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

export function SpeedButton(): ReactNode {
  const { t } = useTranslation();
  const selectedRate = useSetting('playbackRate');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rateLabel = t('audio.rate', { rate: selectedRate });

  function selectRate(playbackRate: Settings['playbackRate']): void {
    updateSettings({ playbackRate });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('audio.speed')}, ${rateLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Typography variant="label" color="accent">
          {rateLabel}
        </Typography>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('audio.speed')} onClose={() => setIsSheetOpen(false)}>
          <OptionList
            options={PLAYBACK_RATES.map((rate) => ({ value: rate, label: t('audio.rate', { rate }) }))}
            selectedValue={selectedRate}
            onSelect={selectRate}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xxs },
});
