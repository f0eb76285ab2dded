import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/primitives/typography';
import { convertToPlaceFilter, type FestivalFilter } from '@/core/catalog/festivals';
import { SPACING } from '@/core/theme/tokens';
import { CatalogMap } from '@/features/map/components/catalog-map';

export function FestivalMap({ filter }: Readonly<{ filter: FestivalFilter }>): ReactNode {
  const { t } = useTranslation();
  const placeFilter = useMemo(() => convertToPlaceFilter(filter), [filter]);
  const area = filter.region ?? 'country';

  return (
    <>
      {typeof filter.period !== 'string' && (
        <Typography variant="caption" color="secondaryText" style={styles.notice}>
          {t('festivals.mapNotice')}
        </Typography>
      )}
      <CatalogMap key={area} filter={placeFilter} initialArea={area} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
