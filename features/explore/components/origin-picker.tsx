import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/primitives/option-list';
import { SearchField } from '@/components/primitives/search-field';
import { ErrorState } from '@/components/primitives/status-views';
import { Typography } from '@/components/primitives/typography';
import { searchAreaIds } from '@/core/catalog/search-areas';
import { REGIONS } from '@/core/geo/regions';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { PopularCities, type OriginChoiceProps } from './popular-cities';
import { useAreas } from '../hooks/use-areas';
import { MAP_CENTER_ID, MY_LOCATION_ID } from '../hooks/use-origin';

/** Holds the largest region with all of its districts. */
const MAX_RESULT_COUNT = 40;

function AreaList({
  areaIds,
  selectedId,
  onSelect,
}: OriginChoiceProps & Readonly<{ areaIds: readonly string[] }>): ReactNode {
  const areas = useAreas();
  const options = areaIds
    .flatMap((id) => areas.get(id) ?? [])
    .map(({ id, name, regionName }) => ({ value: id, label: name, detail: regionName }));
  return <OptionList options={options} selectedValue={selectedId} onSelect={onSelect} />;
}

function AreaResults({ query, ...choiceProps }: OriginChoiceProps & Readonly<{ query: string }>): ReactNode {
  const { t } = useTranslation();
  const {
    data: areaIds,
    isError,
    refetch,
  } = useCatalogQuery(
    ['area-search', query],
    (database, language) => searchAreaIds(database, query, language),
    { keepsPreviousData: true },
  );

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!areaIds) return null;
  if (areaIds.length === 0)
    return <Typography color="secondaryText">{t('explore.origin.noResults')}</Typography>;
  return <AreaList areaIds={areaIds.slice(0, MAX_RESULT_COUNT)} {...choiceProps} />;
}

function SuggestedOrigins(choiceProps: OriginChoiceProps): ReactNode {
  const { t } = useTranslation();
  const positionOptions = [
    { value: MY_LOCATION_ID, label: t('explore.origin.myLocation') },
    { value: MAP_CENTER_ID, label: t('explore.origin.mapCenter') },
  ];

  return (
    <>
      <OptionList
        options={positionOptions}
        selectedValue={choiceProps.selectedId}
        onSelect={choiceProps.onSelect}
      />
      <Typography role="heading" variant="label" color="secondaryText">
        {t('explore.origin.popularCities')}
      </Typography>
      <PopularCities {...choiceProps} />
      <Typography role="heading" variant="label" color="secondaryText">
        {t('explore.origin.regions')}
      </Typography>
      <AreaList areaIds={REGIONS} {...choiceProps} />
    </>
  );
}

/** The content of the origin sheet. */
export function OriginPicker(choiceProps: OriginChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        value={query}
        placeholder={t('explore.origin.searchPlaceholder')}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <SuggestedOrigins {...choiceProps} />
      ) : (
        <AreaResults query={query} {...choiceProps} />
      )}
    </>
  );
}
