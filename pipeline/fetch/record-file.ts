import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import type { SourceRecord } from './dataset';

/** Reads a JSON Lines file into a map keyed by `idField`. A missing file has no records. */
export async function readRecordFile(filePath: string, idField: string): Promise<Map<string, SourceRecord>> {
  const recordSchema = z.object({ [idField]: z.string() }).catchall(z.string());
  const text = existsSync(filePath) ? await readFile(filePath, 'utf8') : '';
  const records = new Map<string, SourceRecord>();
  for (const [lineIndex, line] of text.split('\n').entries()) {
    if (line.trim() === '') continue;
    try {
      const record = recordSchema.parse(JSON.parse(line.trim()));
      records.set(record[idField]!, record);
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}:${lineIndex + 1}: ${reason}`);
    }
  }
  return records;
}

/** Replaces the file by a rename, so a kill leaves either the old or the new content. */
export async function replaceFile(filePath: string, text: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, text);
}

export function writeRecordFile(filePath: string, records: ReadonlyMap<string, SourceRecord>): Promise<void> {
  return replaceFile(
    filePath,
    Array.from(records.values(), (record) => `${JSON.stringify(record)}\n`).join(''),
  );
}
