import { z } from 'zod';

/** One row of a source file or of an API response, under the publisher's field names. */
export type PublisherRecord = Record<string, string>;

/** Parses an API item. Empty fields are omitted, so merging it never erases a stored value. */
export const apiItemSchema = z.record(z.string(), z.unknown()).transform((item): PublisherRecord => {
  const fields = Object.entries(item)
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .map(([name, value]) => [name, String(value).trim()]);
  return Object.fromEntries(fields.filter(([, value]) => value !== ''));
});

export const PAGE_SIZE = 1_000;

export type Page = Readonly<{ items: PublisherRecord[]; totalCount: number }>;

/** `pageNumber` starts at 1. */
export type PageFetcher = (pageNumber: number) => Promise<Page>;

/** The part of a dataset that costs a request per record. Each function takes an item of the list. */
export type DetailSource = Readonly<{
  descriptionField: string;
  /** Details are fetched again when this value changes. A later revision sorts higher. */
  getRevision: (item: PublisherRecord) => string;
  fetchDetails: (item: PublisherRecord) => Promise<PublisherRecord>;
}>;

/** One JSON Lines file of the source directory, and the requests that fill it. */
export type Dataset = Readonly<{
  fileName: string;
  idField: string;
  /** `content:build` requires this field, so an item without it is never added. */
  nameField?: string;
  /** Only these fields of a response are stored. */
  fields: readonly string[];
  lists: readonly PageFetcher[];
  /** Whether a listed item is left out of the file, and removed if it is there. */
  isExcluded?: (item: PublisherRecord) => boolean;
  detailSource?: DetailSource;
}>;

export type ProgressListener = (label: string, completedCount: number, totalCount: number) => void;
