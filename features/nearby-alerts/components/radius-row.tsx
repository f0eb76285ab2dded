import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/primitives/icon-row';
import { Typography } from '@/components/primitives/typography';
import { formatDistance } from '@/core/i18n/format-distance';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/core/settings/settings';
import { applyOpacity, SIZE, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

/** The steps widen with the radius, so walking distances take half of the track. */
const RADIUS_STEPS_M = [
  MIN_RADIUS_M,
  300,
  400,
  500,
  600,
  800,
  1000,
  1500,
  2000,
  2500,
  3000,
  4000,
  MAX_RADIUS_M,
];

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function RadiusRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const radiusM = useSetting('radiusM');
  const updateSettings = useUpdateSettings();
  const [draggedRadiusM, setDraggedRadiusM] = useState<number>();
  const stepIndex = RADIUS_STEPS_M.findIndex((stepM) => stepM >= radiusM);
  const radiusText = formatDistance(t, draggedRadiusM ?? radiusM);

  function storeStep(index: number): void {
    setDraggedRadiusM(undefined);
    updateSettings({ radiusM: RADIUS_STEPS_M[index] ?? radiusM });
  }

  return (
    <View>
      <IconRow
        icon="radio-outline"
        title={t('alerts.radius')}
        subtitle={isLargeText ? radiusText : undefined}
      >
        {!isLargeText && (
          <Typography variant="strong" color="accent">
            {radiusText}
          </Typography>
        )}
      </IconRow>
      {/* The native slider would announce a percentage, so this view is the control for screen readers. */}
      <View
        accessible
        // On iOS `role="slider"` does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('alerts.radius')}
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={radiusText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          storeStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={!isLargeText && styles.indented}
      >
        <View aria-hidden>
          <Slider
            testID="radius-slider"
            tapToSeek
            step={1}
            maximumValue={RADIUS_STEPS_M.length - 1}
            value={stepIndex}
            onValueChange={(index) => setDraggedRadiusM(RADIUS_STEPS_M[index])}
            onSlidingComplete={storeStep}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={applyOpacity(colors.secondaryText, 0.4)}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: SIZE.iconDisc + SPACING.sm },
  slider: { height: SIZE.touchTarget },
});
