import type { Dataset, ProgressListener, PublisherRecord } from './dataset';
import type { DatasetStore } from './dataset-store';
import { fetchAllPages } from './fetch-pages';

/** Merges the dataset's lists into its file, and returns the listed items that the file holds, by id. */
export async function refreshList(
  dataset: Dataset,
  store: DatasetStore,
  onProgress: ProgressListener,
): Promise<Map<string, PublisherRecord>> {
  const itemsById = new Map<string, PublisherRecord>();
  const excludedIds: string[] = [];
  for (const fetchPage of dataset.lists) {
    const items = await fetchAllPages(fetchPage, (itemCount, totalCount) =>
      onProgress(`${dataset.fileName} list`, itemCount, totalCount),
    );
    for (const item of items) {
      const id = item[dataset.idField];
      if (id === undefined) throw new Error(`expected ${dataset.idField} in every list item`);

      const hasName = dataset.nameField === undefined || dataset.nameField in item;
      if (dataset.isExcluded?.(item)) excludedIds.push(id);
      else if (hasName || store.getRecord(id)) itemsById.set(id, item);
    }
  }

  excludedIds.filter((id) => !itemsById.has(id)).forEach((id) => store.deleteRecord(id));
  itemsById.forEach((item, id) => store.mergeRecord(id, item));
  await store.saveFiles();
  return itemsById;
}
