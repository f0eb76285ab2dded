import { clearUpdateErrors, setLastError } from '@/core/user-data/content-meta';
import type { Runtime } from '@/services/runtime/runtime';

import { createContentApi } from './content-api';
import { ContentUpdateError, getErrorCode, type UpdateErrorCode } from './content-update-error';
import { installLatestRelease, type UpdateProgress } from './install-latest-release';
import { sendAnalyticsEvent } from './send-analytics-event';
import { createUpdateAbortController, type UpdateAbortController } from './update-abort-controller';

export type UpdateResult = Readonly<
  { status: 'updated' | 'up-to-date' | 'wifi-required' } | { status: 'failed'; errorCode: UpdateErrorCode }
>;

/** Neither promise rejects. */
export type UpdateRun = Readonly<{
  /** Does not wait for the analytics event. */
  result: Promise<UpdateResult>;
  /** Resolves once both the update and the analytics event have ended. */
  completion: Promise<void>;
  /** Stops the requests. An archive that is already downloaded is still installed. */
  abort: UpdateAbortController['abort'];
}>;

async function storeResult({ userDatabase }: Runtime, result: UpdateResult): Promise<UpdateResult> {
  await userDatabase
    .write((database) =>
      result.status === 'failed' ? setLastError(database, result.errorCode) : clearUpdateErrors(database),
    )
    // On a full disk this write fails too, and the caller still needs `result`.
    .catch(() => undefined);
  userDatabase.notifyChange();
  return result;
}

/** Starts one check with its analytics event, and aborts both when Wi-Fi is lost. */
export function startUpdateRun(runtime: Runtime, onProgress: (progress: UpdateProgress) => void): UpdateRun {
  const controller = createUpdateAbortController();
  const api = createContentApi(runtime.services, controller.signal);
  const unsubscribe = runtime.services.network.subscribe((connectionType) => {
    if (connectionType !== 'wifi')
      controller.abort('wifi_lost', `connection type changed to ${connectionType}`);
  });

  async function runUpdate(): Promise<UpdateResult> {
    try {
      return { status: await installLatestRelease(runtime, api, onProgress) };
    } catch (error) {
      // An abort explains a failed request, but not a failed install.
      const abortReason = error instanceof ContentUpdateError ? controller.getReason() : undefined;
      return { status: 'failed', errorCode: getErrorCode(abortReason ?? error) };
    }
  }

  const result = runUpdate().then((updateResult) => storeResult(runtime, updateResult));
  const completion = Promise.allSettled([result, sendAnalyticsEvent(runtime, api)]).then(unsubscribe);
  return { result, completion, abort: controller.abort };
}
