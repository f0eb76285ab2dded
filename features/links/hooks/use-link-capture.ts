import { useEffect } from 'react';

import { parseLink } from '@/features/links/utils/parse-link';
import { useRuntime } from '@/services/runtime/runtime-context';

/** Stores the launch URL and each later one, so that a link survives onboarding and the catalog install. */
export function useLinkCapture(): void {
  const { services, pendingLinkStore } = useRuntime();

  useEffect(() => {
    function captureUrl(url: string | null): void {
      // An unrelated URL must not replace a link that is still pending.
      if (url !== null && parseLink(url, services.config.linkHost)) pendingLinkStore.setState({ url });
    }

    captureUrl(services.links.consumeLaunchUrl());
    return services.links.subscribe(captureUrl);
  }, [services, pendingLinkStore]);
}
