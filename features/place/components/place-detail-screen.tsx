import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '@/components/places/place-row';
import { Section } from '@/components/primitives/section';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import type { StackParamList } from '@/core/navigation/routes';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { RelatedEvents } from '@/features/history/components/related-events';

import { DescriptionSection } from './description-section';
import { DirectionsSection } from './directions-section';
import { HeroLayout } from './hero-layout';
import { NearbySections } from './nearby-sections';
import { NestedItemsSection } from './nested-items-section';
import { PlaceActions } from './place-actions';
import { PlaceHeading } from './place-heading';
import { PlaceLoader } from './place-loader';
import { ScheduleNotices } from './schedule-notices';
import { SourceCredit } from './source-credit';
import { VisitorFactsSection } from './visitor-facts-section';

function PlaceContent({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();

  return (
    <HeroLayout place={place}>
      <View style={styles.overview}>
        <PlaceHeading place={place} />
        <ScheduleNotices place={place} />
        <PlaceActions place={place} />
      </View>
      <DescriptionSection place={place} />
      {place.parent ? (
        <Section title={t('place.nested.parent')}>
          <PlaceRow place={place.parent} onPress={openPlace} />
        </Section>
      ) : (
        <NestedItemsSection parentId={place.id} />
      )}
      <VisitorFactsSection place={place} />
      <DirectionsSection place={place} />
      <RelatedEvents placeId={place.id} />
      <NearbySections origin={place} />
      <SourceCredit publishers={place.publishers} />
    </HeroLayout>
  );
}

export function PlaceDetailScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'PlaceDetail'>): ReactNode {
  return (
    <PlaceLoader placeId={route.params.placeId}>{(place) => <PlaceContent place={place} />}</PlaceLoader>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
