import { createStore, type StoreApi } from 'zustand/vanilla';

import { getContentMeta } from '@/core/user-data/content-meta';
import { openInstalledCatalog } from '@/features/catalog-install/utils/open-installed-catalog';
import type { Runtime } from '@/services/runtime/runtime';

import type { UpdateProgress } from './install-latest-release';
import { isCheckDue } from './update-rules';
import { startUpdateRun, type UpdateResult, type UpdateRun } from './update-run';

/** Runs one update at a time. A call during a running update joins it. */
type ContentUpdater = Readonly<{
  /** `progress` is null while no update runs. */
  store: StoreApi<{ progress: UpdateProgress | null }>;
  /** Ignores the 24 h interval, never the Wi-Fi rule. */
  updateNow(): Promise<UpdateResult>;
  /** The automatic check. A background task passes its `expirationSignal`. */
  updateIfDue(expirationSignal?: AbortSignal): Promise<void>;
}>;

async function isOnWifi({ services }: Runtime): Promise<boolean> {
  return (await services.network.getConnectionType()) === 'wifi';
}

async function canCheckAutomatically(runtime: Runtime): Promise<boolean> {
  const { services, settings, userDatabase } = runtime;
  const { isOnboardingComplete } = await settings.load();
  // Without a usable catalog, the next launch installs the bundled one first.
  if (!isOnboardingComplete || (await openInstalledCatalog(runtime)) === null) return false;
  return isCheckDue(await userDatabase.read(getContentMeta), services.clock.getNow()) && isOnWifi(runtime);
}

function createContentUpdater(runtime: Runtime): ContentUpdater {
  const store = createStore<{ progress: UpdateProgress | null }>(() => ({ progress: null }));
  let currentRun: UpdateRun | null = null;

  function joinOrStartRun(): UpdateRun {
    if (currentRun) return currentRun;
    currentRun = startUpdateRun(runtime, (progress) => store.setState({ progress }));
    void currentRun.result.then(() => {
      currentRun = null;
      store.setState({ progress: null });
    });
    return currentRun;
  }

  return {
    store,

    async updateNow() {
      if (!currentRun && !(await isOnWifi(runtime))) return { status: 'wifi-required' };
      return joinOrStartRun().result;
    },

    async updateIfDue(expirationSignal) {
      if (!currentRun && !(await canCheckAutomatically(runtime))) return;
      if (expirationSignal?.aborted) return;

      const run = joinOrStartRun();
      expirationSignal?.addEventListener('abort', () => {
        // An app that the user has opened meanwhile keeps running, so its update continues.
        if (!runtime.services.appState.isActive()) run.abort('task_expired', 'the background task expired');
      });
      await run.completion;
    },
  };
}

const updaters = new WeakMap<Runtime, ContentUpdater>();

/** Returns the updater that the background task, the resume check and Settings share. */
export function getContentUpdater(runtime: Runtime): ContentUpdater {
  const updater = updaters.get(runtime) ?? createContentUpdater(runtime);
  updaters.set(runtime, updater);
  return updater;
}
