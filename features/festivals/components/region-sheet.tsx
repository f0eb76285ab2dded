import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/primitives/option-list';
import { Sheet } from '@/components/primitives/sheet';
import { countFestivalsByRegion, type FestivalFilter } from '@/core/catalog/festivals';
import { REGIONS, type Region } from '@/core/geo/regions';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

type RegionSheetProps = Readonly<{
  filter: FestivalFilter;
  onSelect: (region: Region | null) => void;
  onClose: () => void;
}>;

export function RegionSheet({ filter, onSelect, onClose }: RegionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useCatalogQuery(['festival-region-counts', filter], (database) =>
    countFestivalsByRegion(database, filter),
  );
  const regionOptions = REGIONS.map((region) => ({
    value: region,
    label: t(`common.region.${region}`),
    detail: counts && t('common.number', { value: counts.get(region) ?? 0 }),
  }));

  function selectRegion(region: Region | null): void {
    onSelect(region);
    onClose();
  }

  return (
    <Sheet title={t('festivals.region')} onClose={onClose}>
      <OptionList
        options={[{ value: null, label: t('festivals.allRegions') }, ...regionOptions]}
        selectedValue={filter.region}
        onSelect={selectRegion}
      />
    </Sheet>
  );
}
