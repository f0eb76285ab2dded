import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/place-row';
import { Sheet } from '@/components/primitives/sheet';
import { ErrorState } from '@/components/primitives/status-views';
import { listPlacesByIds } from '@/core/catalog/place-summary';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

type PlaceChooserProps = Readonly<{
  placeIds: readonly string[];
  onSelect: (placeId: string) => void;
  onClose: () => void;
}>;

/** Lists the places whose pins lie on one point. */
export function PlaceChooser({ placeIds, onSelect, onClose }: PlaceChooserProps): ReactNode {
  const { t } = useTranslation();
  const placesQuery = useCatalogQuery(['stacked-places', placeIds], (database, language) =>
    listPlacesByIds(database, placeIds, language),
  );

  function handlePress(placeId: string): void {
    onClose();
    onSelect(placeId);
  }

  // The sheet opens at the height of its content.
  if (placesQuery.isPending) return null;
  return (
    <Sheet title={t('map.chooserTitle')} onClose={onClose}>
      {placesQuery.isError && <ErrorState onRetry={() => void placesQuery.refetch()} />}
      {placesQuery.data?.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={handlePress} />
      ))}
    </Sheet>
  );
}
