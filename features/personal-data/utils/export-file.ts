import { z } from 'zod';

import type { Favorite } from '@/core/user-data/favorites';
import { VISIT_SOURCES, type Visit } from '@/core/user-data/visits';

import { ImportError } from './import-error';

type PersonalData = Readonly<{ favorites: readonly Favorite[]; visits: readonly Visit[] }>;

const FORMAT_NAME = 'dapsa-user-data';
const FORMAT_VERSION = 1;
const MAX_ID_LENGTH = 100;
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const favoriteSchema = z.object({ placeId: idSchema, createdAt: timestampSchema });
const visitSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  visitedAt: timestampSchema,
  source: z.enum(VISIT_SOURCES),
});

/** The fields that every format version has. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const bodySchema = z.object({
  favorites: z.custom<unknown[]>(Array.isArray),
  visits: z.custom<unknown[]>(Array.isArray),
});

export function formatExportFile({ favorites, visits }: PersonalData, exportedAt: number): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, favorites, visits });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    throw new ImportError('invalid-json', `expected JSON: ${String(error)}`);
  }
}

function parseStructure<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new ImportError('unknown-format', z.prettifyError(result.error));
  return result.data;
}

/** Stops at the first invalid entry, where `z.array` would build an issue for each one in a 10 MB file. */
function parseEntries<Entry>(
  schema: z.ZodType<Entry>,
  entries: readonly unknown[],
  errorCode: ImportError['code'],
): Entry[] {
  return entries.map((entry, index) => {
    const result = schema.safeParse(entry);
    if (!result.success) throw new ImportError(errorCode, z.prettifyError(result.error), index + 1);
    return result.data;
  });
}

/** Throws an `ImportError` unless all of `text` is a valid export file. */
export function parseExportFile(text: string): PersonalData {
  const json = parseJson(text);
  const { version } = parseStructure(headerSchema, json);
  if (version > FORMAT_VERSION) {
    throw new ImportError(
      'newer-version',
      `expected version ${FORMAT_VERSION} or lower, received ${version}`,
    );
  }
  const { favorites, visits } = parseStructure(bodySchema, json);
  return {
    favorites: parseEntries(favoriteSchema, favorites, 'invalid-favorite'),
    visits: parseEntries(visitSchema, visits, 'invalid-visit'),
  };
}
