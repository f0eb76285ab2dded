import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WidgetData } from '@/core/widget/widget-data';
import type { WidgetService } from '@/services/widget/widget-service';

/** `data` is what the widget draws from. It is null until the app process has started. */
type WidgetState = Readonly<{ data: WidgetData | null; revision: string | null }>;

export type FakeWidget = WidgetService & { store: StoreApi<WidgetState> };

export function createFakeWidget(): FakeWidget {
  const store = createStore<WidgetState>(() => ({ data: null, revision: null }));
  return {
    store,
    readRevision: async () => store.getState().revision,
    writeData: async (data, revision) => store.setState({ data, revision }),
    defineRenderTask: (createDefaultData) =>
      store.setState(({ data }) => ({ data: data ?? createDefaultData() })),
  };
}
