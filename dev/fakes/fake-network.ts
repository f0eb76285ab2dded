import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType, NetworkService } from '@/services/network/network-service';

export type FakeNetwork = NetworkService & {
  store: StoreApi<{ connectionType: ConnectionType }>;
  setConnectionType(connectionType: ConnectionType): void;
};

export function createFakeNetwork(initialType: ConnectionType): FakeNetwork {
  const store = createStore(() => ({ connectionType: initialType }));
  return {
    store,
    getConnectionType: async () => store.getState().connectionType,
    subscribe: (listener) => store.subscribe((state) => listener(state.connectionType)),
    setConnectionType: (connectionType) => store.setState({ connectionType }),
  };
}
