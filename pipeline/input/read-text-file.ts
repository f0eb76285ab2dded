import { readFileSync } from 'node:fs';

import { analyse } from 'chardet';
import { decode } from 'iconv-lite';

/** iconv-lite decodes EUC-KR as its superset CP949. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'EUC-KR', 'UTF-16LE', 'UTF-16BE'];
const DETECTION_SAMPLE_BYTES = 32_768;

/** Returns the text of a file in NFC, with `\n` line endings and no byte order mark. */
export function readTextFile(filePath: string): string {
  const bytes = readFileSync(filePath);
  const matches = analyse(bytes.subarray(0, DETECTION_SAMPLE_BYTES));
  const encoding = matches.find(({ name }) => SUPPORTED_ENCODINGS.includes(name))?.name ?? 'UTF-8';
  return decode(bytes, encoding).replace(/\r\n?/g, '\n').normalize('NFC');
}
