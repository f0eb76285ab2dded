import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/primitives/icon-row';
import { Sheet } from '@/components/primitives/sheet';
import type { PlaceWithTexts } from '@/core/catalog/place-texts';

import { ActionTile } from './action-tile';
import { useMapHandoff } from '../hooks/use-map-handoff';

export function MapAppAction({ place }: Readonly<{ place: PlaceWithTexts }>): ReactNode {
  const { t } = useTranslation();
  const { chooserApps, startHandoff, openMapApp, closeChooser } = useMapHandoff(place);

  return (
    <>
      <ActionTile icon="navigate-outline" label={t('place.mapApp.open')} onPress={startHandoff} />
      {chooserApps && (
        <Sheet title={t('place.mapApp.open')} onClose={closeChooser}>
          {chooserApps.map((app) => (
            <ActionRow
              key={app}
              icon="navigate"
              title={t(`place.mapApp.name.${app}`)}
              onPress={() => openMapApp(app)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
