import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharedLink, SharingService } from '@/services/sharing/sharing-service';

type FakeSharingState = { lastSharedLink: SharedLink | null };

export type FakeSharing = SharingService & { store: StoreApi<FakeSharingState> };

export function createFakeSharing(): FakeSharing {
  const store = createStore<FakeSharingState>(() => ({ lastSharedLink: null }));
  return { store, shareLink: async (link) => store.setState({ lastSharedLink: link }) };
}
