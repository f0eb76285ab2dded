import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import { useServices } from '@/services/runtime/runtime-context';

import { useAudioPlayer, usePlayerState } from '../hooks/use-audio-player';

const INSTALL_STEPS = ['openSettings', 'downloadVoice'] as const;

function VoiceInstallInstructions({ languageName }: Readonly<{ languageName: string }>): ReactNode {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { mutate: openVoiceSettings } = useMutation({ mutationFn: speech.openVoiceSettings });
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return (
    <>
      {INSTALL_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Typography variant="strong" color="accent" style={styles.stepNumber}>
            {index + 1}
          </Typography>
          <Typography style={styles.stepText}>
            {t(`audio.install.${platform}.${step}`, { languageName })}
          </Typography>
        </View>
      ))}
      {platform === 'android' && (
        <Button
          variant="secondary"
          label={t('audio.openVoiceSettings')}
          onPress={() => openVoiceSettings()}
        />
      )}
    </>
  );
}

/** Explains why speech did not play, while the player holds an error. */
export function SpeechErrorSheet(): ReactNode {
  const { t } = useTranslation();
  const { dismissError } = useAudioPlayer();
  const error = usePlayerState((state) => state.error);
  if (!error) return null;
  const languageName = t(`audio.language.${error.language}`);

  return (
    <Sheet title={t(`audio.errorTitle.${error.reason}`)} onClose={dismissError}>
      <Typography color="secondaryText">
        {t(`audio.errorMessage.${error.reason}`, { languageName })}
      </Typography>
      {/* Also shown for an engine failure, because Android lists voices that are not downloaded. */}
      <VoiceInstallInstructions languageName={languageName} />
      <Button label={t('common.retry')} onPress={error.retry} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.xs },
  stepNumber: { minWidth: SPACING.md },
  stepText: { flex: 1 },
});
