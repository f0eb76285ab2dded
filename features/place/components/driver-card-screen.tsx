import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { StackHeader } from '@/components/navigation/stack-screen';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { useShowToast } from '@/components/primitives/toast-store';
import { Typography } from '@/components/primitives/typography';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import type { StackParamList } from '@/core/navigation/routes';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useSpeakKorean } from '@/features/audio-guide/hooks/use-speak-korean';
import { useServices } from '@/services/runtime/runtime-context';

import { PlaceLoader } from './place-loader';

/** "Driver, please take me to this place." It is Korean in every interface language. */
const KOREAN_REQUEST = '기사님, 이곳으로 가 주세요.';

/** Legible from the driver's seat. Large text reaches that size in the title style. */
const NAME_TEXT_STYLE = { fontSize: 44, lineHeight: 56 };

function DriverCard({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const { t } = useTranslation();
  const { copyToClipboard } = useServices();
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const speakKorean = useSpeakKorean();
  const name = place.koreanName ?? place.name;
  const destination = [name, place.koreanAddress].filter(Boolean).join('\n');
  const { mutate: copyDestination } = useMutation({
    mutationFn: () => copyToClipboard(destination),
    onSuccess: () => showToast({ message: t('place.driver.copied') }),
  });

  return (
    <>
      <StackHeader title={t('place.driver.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.xs }]}>
        <Card testID="driver-card" style={styles.card}>
          <Typography variant={isLargeText ? 'strong' : 'heading'} color="accent" language="ko" isCentered>
            {KOREAN_REQUEST}
          </Typography>
          <Typography
            variant="title"
            language="ko"
            isCentered
            selectable
            style={!isLargeText && NAME_TEXT_STYLE}
          >
            {name}
          </Typography>
          {place.koreanAddress !== null && (
            <Typography variant={isLargeText ? 'heading' : 'title'} language="ko" isCentered selectable>
              {place.koreanAddress}
            </Typography>
          )}
        </Card>
        {place.name !== name && (
          <Typography variant="strong" language={place.nameLanguage} isCentered>
            {place.name}
          </Typography>
        )}
        <Typography variant="caption" color="secondaryText" isCentered>
          {t('place.driver.meaning')}
        </Typography>
        <Button
          icon="volume-high"
          label={t('place.driver.speak')}
          onPress={() => speakKorean(`${KOREAN_REQUEST}\n${destination}`)}
        />
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('place.driver.copy')}
          onPress={copyDestination}
        />
      </ScrollView>
    </>
  );
}

export function DriverCardScreen({ route }: NativeStackScreenProps<StackParamList, 'DriverCard'>): ReactNode {
  return <PlaceLoader placeId={route.params.placeId}>{(place) => <DriverCard place={place} />}</PlaceLoader>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.xl },
});
