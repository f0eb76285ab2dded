import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { PlaceRow } from '@/components/places/place-row';
import { DateColumn } from '@/components/primitives/date-column';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus } from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import type { ListedFestival } from '@/core/catalog/festivals';
import { formatDateRange } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';

import { formatCountdown } from '../utils/format-countdown';

type FestivalRowProps = Readonly<{ festival: ListedFestival; today: IsoDate }>;

export const FestivalRow = memo(function FestivalRow({ festival, today }: FestivalRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const { festivalDates, region, districtName } = festival;
  const countdown = formatCountdown(t, festivalDates, today);
  const areaNames = new Set([t(`common.region.${region}`), districtName].filter(Boolean));

  return (
    <View style={styles.row}>
      <PlaceRow place={festival} onPress={openPlace} leading={<DateColumn date={festivalDates.startDate} />}>
        <View>
          <Typography variant="caption">{formatDateRange(festivalDates, language)}</Typography>
          <Typography variant="caption" color="secondaryText">
            {[...areaNames].join(' · ')}
          </Typography>
        </View>
        <View style={styles.status}>
          <FestivalStatusBadge status={getFestivalStatus(festivalDates, today)} />
          {countdown !== null && (
            <Typography variant="caption" color="secondaryText">
              {countdown}
            </Typography>
          )}
        </View>
      </PlaceRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: SPACING.xxs,
  },
});
