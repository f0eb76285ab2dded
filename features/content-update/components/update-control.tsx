import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/primitives/button';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import { useRuntime } from '@/services/runtime/runtime-context';

import { useUpdateNow } from '../hooks/use-update-now';
import { getContentUpdater } from '../utils/content-updater';
import type { UpdateProgress } from '../utils/install-latest-release';

function PhaseProgress({ phase, fraction }: UpdateProgress): ReactNode {
  const { t } = useTranslation();
  const label = t(`updates.phases.${phase}`);

  return (
    <>
      <View style={styles.labels}>
        <Typography variant="caption" accessibilityLiveRegion="polite" style={styles.phase}>
          {label}
        </Typography>
        {phase !== 'checking' && (
          <Typography variant="label" color="accent">
            {t('updates.percent', { percent: Math.round(fraction * 100) })}
          </Typography>
        )}
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
}

/** The "Update now" button with the progress of the running update, whatever started it. */
export function UpdateControl(): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStore(getContentUpdater(useRuntime()).store);
  const updateNow = useUpdateNow();

  return (
    <View style={styles.control}>
      <Button
        variant="secondary"
        icon="cloud-download-outline"
        label={t('updates.updateNow')}
        onPress={updateNow}
      />
      {progress ? (
        <PhaseProgress {...progress} />
      ) : (
        <Typography variant="caption" color="secondaryText" isCentered>
          {t('updates.schedule')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs, paddingVertical: SPACING.xxs },
  labels: { flexDirection: 'row', gap: SPACING.xs },
  phase: { flex: 1 },
});
