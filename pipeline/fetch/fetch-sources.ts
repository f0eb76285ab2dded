import { access, constants, mkdir } from 'node:fs/promises';

import type { IsoDate } from '@/core/calendar/korea-date';

import type { ProgressListener } from './dataset';
import { openDatasetStore } from './dataset-store';
import { QuotaExceededError, type RetryPolicy } from './fetch-with-retries';
import { createKhsDataset } from './khs-dataset';
import { CATEGORY_CODES_FILE, refreshCategoryCodes } from './refresh-category-codes';
import { refreshDetails } from './refresh-details';
import { refreshList } from './refresh-list';
import { createTourApiClient } from './tour-api-client';
import { listTourApiDatasets } from './tour-api-datasets';

export type FetchOptions = Readonly<{
  sourceDirectory: string;
  serviceKey: string;
  tourApiUrl: string;
  khsApiUrl: string;
  today: IsoDate;
  retryPolicy: RetryPolicy;
  onProgress: ProgressListener;
}>;

export type IncompleteFile = Readonly<{ fileName: string; reason: 'quota' | 'error'; message: string }>;

/**
 * Refreshes the API files of `sourceDirectory` and returns those that are incomplete. Every list precedes
 * every detail, so one day's quota yields all places. A failure in one file does not stop the others.
 */
export async function fetchSources(options: FetchOptions): Promise<IncompleteFile[]> {
  const { sourceDirectory, today, retryPolicy, onProgress } = options;
  await mkdir(sourceDirectory, { recursive: true });
  await access(sourceDirectory, constants.W_OK);

  const callTourApi = createTourApiClient(options.tourApiUrl, options.serviceKey, retryPolicy);
  const datasets = [
    ...listTourApiDatasets(callTourApi, today),
    createKhsDataset(options.khsApiUrl, today, retryPolicy),
  ];
  const incompleteFiles: IncompleteFile[] = [];
  const detailSteps = new Map<string, () => Promise<void>>();

  async function runStep(fileName: string, step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      const reason = error instanceof QuotaExceededError ? 'quota' : 'error';
      incompleteFiles.push({ fileName, reason, message: (error as Error).message });
    }
  }

  for (const dataset of datasets) {
    const { fileName, detailSource } = dataset;
    await runStep(fileName, async () => {
      const store = await openDatasetStore(sourceDirectory, dataset);
      const itemsById = await refreshList(dataset, store, onProgress);
      if (!detailSource) return;

      detailSteps.set(fileName, () =>
        refreshDetails(detailSource, store, itemsById, (completedCount, totalCount) =>
          onProgress(`${fileName} details`, completedCount, totalCount),
        ),
      );
    });
  }
  await runStep(CATEGORY_CODES_FILE, () => refreshCategoryCodes(callTourApi, sourceDirectory));
  for (const [fileName, step] of detailSteps) await runStep(fileName, step);

  return incompleteFiles;
}
