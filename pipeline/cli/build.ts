import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCatalog } from '@/pipeline/build-catalog';
import {
  CONTENT_DIRECTORY,
  DEFAULT_OUTPUT_DIRECTORY,
  DEFAULT_SOURCE_DIRECTORY,
} from '@/pipeline/default-directories';
import { InputError } from '@/pipeline/input/input-error';

import { runCommand } from './run-command';

function parseContentVersion(text: string): number {
  if (!/^[1-9]\d{0,14}$/.test(text))
    throw new InputError('--content-version', `expected a positive integer, received "${text}"`);
  return Number(text);
}

function runBuild(): void {
  const { values } = parseArgs({
    options: {
      'source-directory': { type: 'string', default: DEFAULT_SOURCE_DIRECTORY },
      'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
      'content-version': { type: 'string', default: String(Math.floor(Date.now() / 1000)) },
    },
  });
  const { 'source-directory': sourceDirectory, 'output-directory': outputDirectory } = values;
  const contentVersion = parseContentVersion(values['content-version']);

  const report = buildCatalog({
    contentDirectory: CONTENT_DIRECTORY,
    sourceDirectory,
    outputDirectory,
    contentVersion,
  });

  if (!existsSync(sourceDirectory)) {
    console.log(`No source directory at ${sourceDirectory}: built the editorial catalog.`);
  } else if (report.missingSourceFiles.length > 0) {
    console.log(`Built without ${report.missingSourceFiles.length} source files; report.json lists them.`);
  }
  console.log(
    `Wrote ${report.placeCount} places, ${report.festivalCount} festivals and ${report.historyEventCount} history events to ${outputDirectory}.`,
  );
}

void runCommand(runBuild);
