import { z, type ZodType } from 'zod';

import { InputError } from './input-error';
import { parseDocument } from './parse-document';
import { readTextFile } from './read-text-file';

/** One line of a JSON Lines file. Publishers omit empty fields. */
export type JsonRow<RequiredField extends string> = Record<RequiredField, string> &
  Partial<Record<string, string>>;

const rowSchema = z.record(
  z.string(),
  z.union([z.string(), z.number().transform(String), z.null().transform(() => '')], 'expected text'),
);

export function readJsonFile<Value>(filePath: string, schema: ZodType<Value>): Value {
  return parseDocument({ text: readTextFile(filePath), format: 'JSON', location: filePath }, schema);
}

/** Throws an `InputError` naming the line that is not a JSON object or lacks one of `requiredFields`. */
export function readJsonLines<Field extends string>(
  filePath: string,
  requiredFields: readonly Field[],
): JsonRow<Field>[] {
  return readTextFile(filePath)
    .split('\n')
    .flatMap((text, lineIndex) => {
      if (!text.trim()) return [];
      const location = `${filePath}:${lineIndex + 1}`;
      const row = parseDocument({ text, format: 'JSON', location }, rowSchema);
      const missingField = requiredFields.find((field) => !row[field]?.trim());
      if (missingField) throw new InputError(location, `missing field "${missingField}"`);
      return [row as JsonRow<Field>];
    });
}
