import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SetupScreen, SetupTitle } from '@/components/navigation/setup-screen';
import { PlacePhoto } from '@/components/places/place-photo';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { IconDisc } from '@/components/primitives/icon-disc';
import { Typography } from '@/components/primitives/typography';
import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useServices } from '@/services/runtime/runtime-context';
import { useUpdateSettings } from '@/services/runtime/use-settings';

const ARTWORK_HEIGHT = 170;

const EXPLANATIONS = [
  { icon: 'navigate', messageKey: 'onboarding.location.distance' },
  { icon: 'footsteps', messageKey: 'onboarding.location.visits' },
  { icon: 'shield-checkmark', messageKey: 'onboarding.location.analytics' },
] as const;

export function LocationStep({ onBack }: Readonly<{ onBack: () => void }>): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const updateSettings = useUpdateSettings();
  const completeOnboarding = (): void => updateSettings({ isOnboardingComplete: true });
  const permissionRequest = useMutation({
    mutationFn: () => location.requestForegroundPermission(),
    onSettled: completeOnboarding,
  });

  return (
    <SetupScreen
      footer={
        <>
          <Button
            label={t('common.enableLocation')}
            disabled={permissionRequest.isPending}
            onPress={permissionRequest.mutate}
          />
          <Button variant="text" label={t('common.notNow')} onPress={completeOnboarding} />
        </>
      }
    >
      <View>
        <PlacePhoto
          place={{ category: 'history', placeType: 'palace', imageUrl: null }}
          style={styles.artwork}
        />
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          fill="surface"
          onPress={onBack}
          style={styles.back}
        />
      </View>
      <SetupTitle>{t('onboarding.location.title')}</SetupTitle>
      {EXPLANATIONS.map(({ icon, messageKey }) => (
        <View key={messageKey} style={styles.explanation}>
          <IconDisc icon={icon} />
          <Typography color="secondaryText" style={styles.explanationText}>
            {t(messageKey)}
          </Typography>
        </View>
      ))}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { height: ARTWORK_HEIGHT, borderRadius: RADIUS.xl },
  back: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  explanation: { flexDirection: 'row', gap: SPACING.sm },
  explanationText: { flex: 1 },
});
