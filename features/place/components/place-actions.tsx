import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceDetail } from '@/core/catalog/place-detail';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { AudioGuideButton } from '@/features/audio-guide/components/audio-guide-buttons';

import { ActionTile } from './action-tile';
import { MapAppAction } from './map-app-action';
import { VisitAction } from './visit-action';
import { useTranslator } from '../hooks/use-translator';
import { createAudioTrack } from '../utils/create-audio-track';

export function PlaceActions({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useStackNavigation();
  // A nested item has no marker, and a driver needs the museum rather than an object in it.
  const destination = place.parent ?? place;
  const params = { placeId: destination.id };

  return (
    <View style={styles.actions}>
      <AudioGuideButton track={createAudioTrack(translator, place)} />
      <View style={styles.tiles}>
        <MapAppAction place={destination} />
        <ActionTile
          icon="map-outline"
          label={t('place.showOnMap')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params })}
        />
        <ActionTile
          icon="car-outline"
          label={t('place.driver.title')}
          onPress={() => navigation.navigate('DriverCard', params)}
        />
        <VisitAction placeId={place.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
