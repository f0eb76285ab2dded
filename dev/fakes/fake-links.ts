import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/core/emitter';
import type { LinkService } from '@/services/links/link-service';

type FakeLinksState = {
  /** The URL schemes that an installed app handles. */
  handledSchemes: readonly string[];
  openedUrls: readonly string[];
};

export type FakeLinks = LinkService & {
  store: StoreApi<FakeLinksState>;
  /** Delivers `url` to the running app. */
  receiveUrl(url: string): void;
};

export function createFakeLinks(launchUrl: string | null): FakeLinks {
  const store = createStore<FakeLinksState>(() => ({
    handledSchemes: ['http', 'https', 'tel', 'geo'],
    openedUrls: [],
  }));
  const incomingUrls = createEmitter<string>();
  const launchUrls = [launchUrl];

  function isHandled(url: string): boolean {
    return store.getState().handledSchemes.some((scheme) => url.startsWith(`${scheme}:`));
  }

  return {
    store,
    systemMapApp: 'geo',
    consumeLaunchUrl: () => launchUrls.pop() ?? null,
    subscribe: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
    canOpenUrl: async (url) => isHandled(url),

    async openUrl(url) {
      if (!isHandled(url)) throw new Error(`No installed app handles ${url}`);
      store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    },
  };
}
