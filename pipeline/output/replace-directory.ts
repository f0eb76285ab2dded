import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { InputError } from '@/pipeline/input/input-error';

/** The build's own files, SQLite's lock and journal files, and Finder's metadata. */
const REPLACEABLE_ENTRY_PATTERN =
  /^(?:catalog\.(?:zip|db(?:\.lock|-journal|-wal|-shm)?)|(?:manifest|report)\.json|\.DS_Store)$/;

/** Throws unless replacing `outputDirectory` would delete nothing but an earlier build. */
export function assertReplaceable(outputDirectory: string): void {
  if (!existsSync(outputDirectory)) return;
  if (!statSync(outputDirectory).isDirectory()) throw new InputError(outputDirectory, 'expected a directory');
  const otherEntry = readdirSync(outputDirectory).find((entry) => !REPLACEABLE_ENTRY_PATTERN.test(entry));
  if (otherEntry) {
    throw new InputError(
      outputDirectory,
      `the build replaces this directory, which holds "${otherEntry}"; choose an empty or new one`,
    );
  }
}

/** Lets `writeFiles` fill a temporary sibling, then swaps it in. A failure leaves `outputDirectory` as it was. */
export function replaceDirectory<Result>(
  outputDirectory: string,
  writeFiles: (directory: string) => Result,
): Result {
  mkdirSync(outputDirectory, { recursive: true });
  const targetDirectory = realpathSync(outputDirectory);
  const workDirectory = mkdtempSync(`${targetDirectory}.tmp-`);
  const nextDirectory = path.join(workDirectory, 'next');
  try {
    mkdirSync(nextDirectory);
    const result = writeFiles(nextDirectory);
    assertReplaceable(targetDirectory);
    renameSync(targetDirectory, path.join(workDirectory, 'previous'));
    renameSync(nextDirectory, targetDirectory);
    return result;
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}
