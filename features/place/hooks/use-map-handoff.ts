import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceWithTexts } from '@/core/catalog/place-texts';
import { useServices } from '@/services/runtime/runtime-context';

import { useOpenUrl } from './use-open-url';
import { buildMapAppUrl, listMapApps, type MapApp } from '../utils/map-apps';

type MapHandoff = Readonly<{
  /** The apps in the chooser, or null while it is closed. */
  chooserApps: readonly MapApp[] | null;
  /** Opens the system's map app, or the chooser when another one is installed. */
  startHandoff: () => void;
  openMapApp: (app: MapApp) => void;
  closeChooser: () => void;
}>;

export function useMapHandoff(place: PlaceWithTexts): MapHandoff {
  const { t } = useTranslation();
  const { links } = useServices();
  const openUrl = useOpenUrl(t('place.mapApp.failed'));
  const [chooserApps, setChooserApps] = useState<readonly MapApp[] | null>(null);

  function openMapApp(app: MapApp): void {
    setChooserApps(null);
    openUrl(buildMapAppUrl(app, place));
  }

  const { mutate: startHandoff } = useMutation({
    mutationFn: () => listMapApps(links, place),
    onSuccess: (apps) => (apps.length > 1 ? setChooserApps(apps) : openMapApp(links.systemMapApp)),
  });

  return { chooserApps, startHandoff, openMapApp, closeChooser: () => setChooserApps(null) };
}
