import { z } from 'zod';

import type { AnalyticsEvent } from '@/core/analytics/analytics-event';
import { catalogReleaseSchema, type CatalogRelease } from '@/core/catalog/catalog-release';
import type { Services } from '@/services/services';

import { ContentUpdateError } from './content-update-error';
import { createUpdateAbortController } from './update-abort-controller';

/** For a JSON request, from its start to the end of the response body. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** For the archive, between two progress reports. */
export const STALL_TIMEOUT_MS = 30_000;

const NO_CONTENT_STATUS = 204;

/** Every request that the app makes to its server. Failures are `ContentUpdateError`s. */
export type ContentApi = Readonly<{
  /** Returns null when the server has no release newer than `version`. */
  getLatestRelease(installId: string, version: number): Promise<CatalogRelease | null>;
  /** `onProgress` receives a fraction from 0 to 1. */
  downloadArchive(
    release: CatalogRelease,
    targetPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  postEvent(event: AnalyticsEvent): Promise<void>;
}>;

/** On Android, Expo's `text()` never settles once the connection fails or is aborted. */
function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('aborted before the end of the response body'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

/** Returns the response body, or null for status 204. */
async function sendRequest(
  url: string,
  parentSignal: AbortSignal,
  options?: RequestInit,
): Promise<string | null> {
  const controller = createUpdateAbortController();
  const signal = AbortSignal.any([parentSignal, controller.signal]);
  const timer = setTimeout(
    () => controller.abort('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`),
    REQUEST_TIMEOUT_MS,
  );
  try {
    const response = await fetch(url, {
      ...options,
      // A cookie would outlive the InstallId, and a redirect could send an event to another host.
      credentials: 'omit',
      redirect: 'error',
      signal,
    });
    if (!response.ok)
      throw new ContentUpdateError('server_error', `expected status 2xx, received ${response.status}`);
    return response.status === NO_CONTENT_STATUS ? null : await readBody(response, signal);
  } catch (error) {
    if (error instanceof ContentUpdateError) throw error;
    throw controller.getReason() ?? new ContentUpdateError('unreachable', String(error));
  } finally {
    clearTimeout(timer);
  }
}

function parseRelease(body: string, apiBaseUrl: string): CatalogRelease {
  let release: CatalogRelease;
  try {
    release = catalogReleaseSchema.parse(JSON.parse(body));
  } catch (error) {
    // A body that is not JSON is most likely the sign-in page of a captive portal.
    throw new ContentUpdateError(
      error instanceof z.ZodError ? 'invalid_metadata' : 'invalid_response',
      String(error),
    );
  }
  const expectedOrigin = new URL(apiBaseUrl).origin;
  // A prefix test, because the native downloaders do not parse a URL exactly as JavaScript does.
  if (!release.url.startsWith(`${expectedOrigin}/`)) {
    throw new ContentUpdateError(
      'untrusted_origin',
      `expected url under ${expectedOrigin}, received ${release.url}`,
    );
  }
  return release;
}

/** `signal` aborts every request of the returned client. */
export function createContentApi({ config, files }: Services, signal: AbortSignal): ContentApi {
  const baseUrl = config.apiBaseUrl.replace(/\/$/, '');

  return {
    async getLatestRelease(installId, version) {
      const query = new URLSearchParams({ installId, version: String(version) });
      const body = await sendRequest(`${baseUrl}/content/latest?${query}`, signal);
      return body === null ? null : parseRelease(body, baseUrl);
    },

    async downloadArchive({ url, size }, targetPath, onProgress) {
      const controller = createUpdateAbortController();
      const startStallTimer = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => controller.abort('timeout', `no data for ${STALL_TIMEOUT_MS} ms`), STALL_TIMEOUT_MS);
      let stallTimer = startStallTimer();

      function handleProgress(receivedBytes: number): void {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        if (receivedBytes <= size) onProgress(receivedBytes / size);
        else controller.abort('size_mismatch', `expected size ${size}, received at least ${receivedBytes}`);
      }

      try {
        await files.downloadFile(url, targetPath, {
          signal: AbortSignal.any([signal, controller.signal]),
          onProgress: handleProgress,
        });
      } catch (error) {
        throw controller.getReason() ?? new ContentUpdateError('download_failed', String(error));
      } finally {
        clearTimeout(stallTimer);
      }
    },

    async postEvent(event) {
      await sendRequest(`${baseUrl}/events`, signal, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
      });
    },
  };
}
