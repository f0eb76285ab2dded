import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { readJsonLines } from '@/pipeline/input/read-json';

import type { PublisherRecord } from './dataset';

/** Reads a JSON Lines file into a map keyed by `idField`. A missing file has no records. */
export async function readRecordFile(
  filePath: string,
  idField: string,
): Promise<Map<string, PublisherRecord>> {
  const records = existsSync(filePath) ? (readJsonLines(filePath, [idField]) as PublisherRecord[]) : [];
  return new Map(records.map((record) => [record[idField]!, record]));
}

/** Replaces the file by a rename, so a kill leaves either the old or the new content. */
export async function replaceFile(filePath: string, text: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, text);
}

export function writeRecordFile(
  filePath: string,
  records: ReadonlyMap<string, PublisherRecord>,
): Promise<void> {
  return replaceFile(
    filePath,
    Array.from(records.values(), (record) => `${JSON.stringify(record)}\n`).join(''),
  );
}
