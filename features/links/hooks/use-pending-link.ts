import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { getKoreaDate } from '@/core/calendar/korea-date';
import { getMonthDay } from '@/core/calendar/month-day';
import { resolvePlaceId } from '@/core/catalog/place-redirects';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { parseLink, type LinkTarget } from '@/features/links/utils/parse-link';
import { useRuntime } from '@/services/runtime/runtime-context';

function useOpenLinkTarget(): (target: LinkTarget) => void {
  const { t } = useTranslation();
  const { catalog, services } = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  function openHistory(): void {
    const monthDay = getMonthDay(getKoreaDate(services.clock.getNow()));
    navigation.popTo('Tabs', { screen: 'History', params: { monthDay } });
  }

  async function openPlace(linkedId: string | null): Promise<void> {
    const placeId = linkedId && (await catalog.read((database) => resolvePlaceId(database, linkedId)));
    navigation.popTo('Tabs', { screen: 'Map' });
    if (placeId) navigation.push('PlaceDetail', { placeId });
    else showToast({ message: t('place.notAvailable.title') });
  }

  return useMutation({
    mutationFn: async (target: LinkTarget) =>
      target.type === 'history' ? openHistory() : openPlace(target.placeId),
  }).mutate;
}

/** Opens each pending link once. Mounted when navigation and the catalog are ready. */
export function usePendingLink(): void {
  const { services, pendingLinkStore } = useRuntime();
  const openLinkTarget = useOpenLinkTarget();

  useEffect(() => {
    function openPendingLink(): void {
      const { url } = pendingLinkStore.getState();
      if (url === null) return;
      pendingLinkStore.setState({ url: null });
      const target = parseLink(url, services.config.linkHost);
      if (target) openLinkTarget(target);
    }

    openPendingLink();
    return pendingLinkStore.subscribe(openPendingLink);
  }, [services, pendingLinkStore, openLinkTarget]);
}
