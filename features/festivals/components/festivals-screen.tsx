import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/tab-screen';
import { IconButton } from '@/components/primitives/icon-button';

import { EmptyFestivals } from './empty-festivals';
import { FestivalFilters } from './festival-filters';
import { FestivalList } from './festival-list';
import { FestivalMap } from './festival-map';
import { useFestivalFilter } from '../hooks/use-festival-filter';

export function FestivalsScreen(): ReactNode {
  const { t } = useTranslation();
  const filterState = useFestivalFilter();
  const [isMapView, setIsMapView] = useState(false);

  const filters = <FestivalFilters state={filterState} />;
  const viewButton = (
    <IconButton
      icon={isMapView ? 'list' : 'map-outline'}
      label={isMapView ? t('festivals.listView') : t('festivals.mapView')}
      fill="surface"
      hasHaptics
      onPress={() => setIsMapView(!isMapView)}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Festivals')} headerAction={viewButton}>
      {isMapView ? (
        <>
          {filters}
          <FestivalMap filter={filterState.filter} />
        </>
      ) : (
        <FestivalList
          filter={filterState.filter}
          header={filters}
          emptyState={<EmptyFestivals state={filterState} />}
        />
      )}
    </TabScreen>
  );
}
