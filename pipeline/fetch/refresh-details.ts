import { chunk, orderBy } from 'es-toolkit';

import type { DetailSource, PublisherRecord } from './dataset';
import type { DatasetStore } from './dataset-store';
import { QuotaExceededError } from './fetch-with-retries';

const BATCH_SIZE = 4;
const CHECKPOINT_INTERVAL_MS = 30_000;
const FAILED_REVISION = 'failed';

type DetailTask = Readonly<{ id: string; item: PublisherRecord; revision: string }>;

/**
 * Spends a limited quota on records without a description first, then on the latest changes. Records that
 * failed before go last, so they cannot block the others.
 */
function listDetailTasks(
  source: DetailSource,
  store: DatasetStore,
  itemsById: ReadonlyMap<string, PublisherRecord>,
): DetailTask[] {
  const tasks = Array.from(itemsById, ([id, item]) => ({ id, item, revision: source.getRevision(item) }));
  return orderBy(
    tasks.filter(({ id, revision }) => store.getRevision(id) !== revision),
    [
      ({ id }) => store.getRevision(id) === FAILED_REVISION,
      ({ id }) => store.getRecord(id)?.[source.descriptionField] !== undefined,
      'revision',
    ],
    ['asc', 'asc', 'desc'],
  );
}

/**
 * Fetches the details that are missing or outdated. It skips a failed record, stops at the quota or when a
 * whole batch fails, and saves what it has fetched before it reports either.
 */
export async function refreshDetails(
  source: DetailSource,
  store: DatasetStore,
  itemsById: ReadonlyMap<string, PublisherRecord>,
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  const tasks = listDetailTasks(source, store, itemsById);
  const failures: { id: string; error: Error }[] = [];
  let completedCount = 0;
  let isQuotaExceeded = false;

  async function runTask({ id, item, revision }: DetailTask): Promise<void> {
    try {
      store.mergeRecord(id, await source.fetchDetails(item));
      store.setRevision(id, revision);
      completedCount += 1;
    } catch (error) {
      if (error instanceof QuotaExceededError) {
        isQuotaExceeded = true;
      } else {
        store.setRevision(id, FAILED_REVISION);
        failures.push({ id, error: error as Error });
      }
    }
  }

  let checkpointTime = Date.now();
  for (const batch of chunk(tasks, BATCH_SIZE)) {
    const previousCompletedCount = completedCount;
    await Promise.all(batch.map(runTask));
    onProgress(completedCount, tasks.length);
    if (isQuotaExceeded || completedCount === previousCompletedCount) break;

    if (Date.now() - checkpointTime >= CHECKPOINT_INTERVAL_MS) {
      await store.saveFiles();
      checkpointTime = Date.now();
    }
  }
  await store.saveFiles();

  const summary = `details pending for ${tasks.length - completedCount} of ${itemsById.size} records`;
  const [failure] = failures;
  if (failure) throw new Error(`${summary}; id ${failure.id}: ${failure.error.message}`);
  if (isQuotaExceeded) throw new QuotaExceededError(summary);
}
