import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/primitives/chip';
import { SPACING } from '@/core/theme/tokens';

import { useAreas } from '../hooks/use-areas';

const POPULAR_AREA_IDS = [
  'seoul',
  'busan',
  'jeju',
  'gyeongbuk-gyeongju',
  'jeonbuk-jeonju',
  'gangwon-gangneung',
  'incheon',
  'gyeonggi-suwon',
  'gangwon-sokcho',
  'gyeongbuk-andong',
  'jeonnam-yeosu',
];

export type OriginChoiceProps = Readonly<{ selectedId: string; onSelect: (originId: string) => void }>;

export function PopularCities({ selectedId, onSelect }: OriginChoiceProps): ReactNode {
  const { t } = useTranslation();
  const areas = useAreas();

  return (
    <View role="radiogroup" aria-label={t('explore.origin.popularCities')} style={styles.chips}>
      {POPULAR_AREA_IDS.flatMap((id) => areas.get(id) ?? []).map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
