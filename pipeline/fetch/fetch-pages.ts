import type { PageFetcher, PublisherRecord } from './dataset';

/** Fetches a whole list. It counts the items received, since a server can cap the page size. */
export async function fetchAllPages(
  fetchPage: PageFetcher,
  onProgress?: (itemCount: number, totalCount: number) => void,
): Promise<PublisherRecord[]> {
  const items: PublisherRecord[] = [];
  let totalCount = 0;
  let pageNumber = 0;
  do {
    pageNumber += 1;
    const page = await fetchPage(pageNumber);
    // An empty page can report a total of 0 in the middle of a list.
    totalCount = page.totalCount || totalCount;
    if (page.items.length === 0 && items.length < totalCount) {
      throw new Error(`page ${pageNumber} is empty after ${items.length} of ${totalCount} items`);
    }
    items.push(...page.items);
    onProgress?.(items.length, totalCount);
  } while (items.length < totalCount);
  return items;
}
