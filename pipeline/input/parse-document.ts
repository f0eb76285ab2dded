import { readFileSync } from 'node:fs';

import { parse as parseYaml } from 'yaml';
import type { ZodType } from 'zod';

import { describeSchemaError, InputError } from './input-error';

type SourceText = Readonly<{ text: string; format: 'JSON' | 'YAML'; location: string }>;

function parseSyntax({ text, format, location }: SourceText): unknown {
  try {
    return format === 'JSON' ? JSON.parse(text) : parseYaml(text);
  } catch (error) {
    throw new InputError(location, `invalid ${format}: ${(error as Error).message}`);
  }
}

/** Parses and validates a text. Throws an `InputError` that names `location` and the cause. */
export function parseDocument<Value>(sourceText: SourceText, schema: ZodType<Value>): Value {
  const result = schema.safeParse(parseSyntax(sourceText), {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (!result.success) throw new InputError(sourceText.location, describeSchemaError(result.error));
  return result.data;
}

export function readYamlFile<Value>(filePath: string, schema: ZodType<Value>): Value {
  return parseDocument({ text: readFileSync(filePath, 'utf8'), format: 'YAML', location: filePath }, schema);
}
