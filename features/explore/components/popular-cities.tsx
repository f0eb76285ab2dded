import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/primitives/chip';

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
    <ChipGroup role="radiogroup" aria-label={t('explore.origin.popularCities')}>
      {POPULAR_AREA_IDS.flatMap((id) => areas.get(id) ?? []).map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}
