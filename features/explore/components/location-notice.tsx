import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/primitives/banner';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { IconRow } from '@/components/primitives/icon-row';
import { useEnableLocation } from '@/services/location/use-enable-location';

import { PopularCities } from './popular-cities';
import type { Origin } from '../hooks/use-origin';

type LocationNoticeProps = Readonly<{ origin: Origin; onSearchCity: () => void }>;

/** Says why `origin` has no coordinates, and offers a way to get some. */
export function LocationNotice({ origin, onSearchCity }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const enableLocation = useEnableLocation();

  if (origin.locationStatus === 'abroad') {
    return (
      <Card>
        <IconRow icon="airplane" title={t('explore.abroad.title')} subtitle={t('explore.abroad.message')} />
        <PopularCities selectedId={origin.id} onSelect={origin.select} />
        <Button
          isCompact
          variant="secondary"
          icon="search"
          label={t('explore.abroad.otherCity')}
          onPress={onSearchCity}
        />
      </Card>
    );
  }
  if (origin.locationStatus === 'off') {
    const action = { label: t('common.enableLocation'), onPress: () => void enableLocation() };
    return <Banner icon="location-outline" message={t('explore.locationOff')} action={action} />;
  }
  return <Banner icon="locate-outline" message={t('explore.locationPending')} />;
}
