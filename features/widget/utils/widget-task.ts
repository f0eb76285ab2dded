import { Mutex } from 'async-mutex';

import type { Runtime } from '@/services/runtime/runtime';

import { createWidgetData, syncWidgetData } from './sync-widget-data';

/** Keeps the widget's data current. It subscribes outside React, so a headless content update reaches it too. */
export function registerWidgetTask(runtime: Runtime): void {
  const { catalog, settings, services } = runtime;
  const mutex = new Mutex();

  function queueSync(): void {
    // After a failure the widget keeps a full year of data, and the next launch or resume retries.
    mutex.runExclusive(() => syncWidgetData(runtime)).catch(() => undefined);
  }

  services.widget.defineRenderTask(() => createWidgetData([], settings.store.getState().language));
  catalog.store.subscribe((current, previous) => {
    if (current.version !== previous.version) queueSync();
  });
  settings.store.subscribe((current, previous) => {
    if (current.language !== previous.language) queueSync();
  });
  services.appState.subscribe(queueSync);
}
