import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { SectionError } from '@/components/primitives/section-error';
import { Typography } from '@/components/primitives/typography';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import { findNearestStation, type NearestStation } from '@/core/catalog/subway-stations';
import { formatDistance } from '@/core/i18n/format-distance';
import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { FactRow } from './fact-rows';

function StationRow({ station }: Readonly<{ station: NearestStation }>): ReactNode {
  const { t } = useTranslation();
  const names = new Set([station.name, station.koreanName]);
  return (
    <FactRow icon="subway" label={t('place.directions.station')}>
      <Typography>{[...names, formatDistance(t, station.distanceM)].join(' · ')}</Typography>
      <View style={styles.lines}>
        {station.lines.map(({ name, color }) => (
          <View key={name} style={styles.line}>
            <View style={[styles.lineColor, { backgroundColor: color }]} />
            <Typography variant="caption" style={styles.lineName}>
              {name}
            </Typography>
          </View>
        ))}
      </View>
    </FactRow>
  );
}

export function DirectionsSection({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const { t } = useTranslation();
  const { address } = place;
  const {
    data: station,
    isError,
    refetch,
  } = useCatalogQuery(['nearest-station', place.lat, place.lng], (database, language) =>
    findNearestStation(database, place, language),
  );

  const stationError = isError && (
    <SectionError title={t('place.directions.station')} onRetry={() => void refetch()} />
  );
  if (!address && !station) return stationError;
  return (
    <>
      <Section title={t('place.directions.title')}>
        <Card>
          {address && (
            <FactRow icon="location" label={t('place.directions.address')}>
              <Typography language={address.language} selectable>
                {address.text}
              </Typography>
            </FactRow>
          )}
          {station && <StationRow station={station} />}
        </Card>
      </Section>
      {stationError}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  lineColor: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  lineName: { flexShrink: 1 },
});
