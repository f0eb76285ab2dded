import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** The status change time also moves when a file is copied in with its old modification time. */
function getLatestChangeTime(inputPath: string): number {
  const stats = statSync(inputPath);
  const entries = stats.isDirectory() ? readdirSync(inputPath) : [];
  return Math.max(stats.ctimeMs, ...entries.map((entry) => getLatestChangeTime(path.join(inputPath, entry))));
}

/** Whether the file at `outputPath` is missing, or older than a file or directory entry of `inputPaths`. */
export function isOutputStale(outputPath: string, inputPaths: readonly string[]): boolean {
  if (!existsSync(outputPath)) return true;
  const buildTime = statSync(outputPath).mtimeMs;
  return inputPaths.some((inputPath) => existsSync(inputPath) && getLatestChangeTime(inputPath) > buildTime);
}
