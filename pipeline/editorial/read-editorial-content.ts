import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { InputError } from '@/pipeline/input/input-error';
import { readYamlFile } from '@/pipeline/input/parse-document';

import { DAY_FILES, findContentFaults } from './check-editorial-content';
import {
  editorialFestivalSchema,
  editorialPlaceSchema,
  historyEventSchema,
  worldHeritageSchema,
  type EditorialContent,
  type EditorialEvent,
} from './editorial-schemas';

const dayFileSchema = z.array(historyEventSchema).nullable();

function readDayFile(filePath: string): EditorialEvent[] {
  if (!DAY_FILES.some((dayFile) => filePath.endsWith(dayFile))) {
    throw new InputError(filePath, 'expected the path history/MM/MM-DD.yaml of a calendar day');
  }
  const fileName = path.basename(filePath);
  const month = Number(fileName.slice(0, 2));
  const day = Number(fileName.slice(3, 5));
  return (readYamlFile(filePath, dayFileSchema) ?? []).map((event) => ({ ...event, filePath, month, day }));
}

function assertNoFaults(faults: readonly InputError[], contentDirectory: string): void {
  if (faults.length === 0) return;
  const lines = ['invalid editorial content', ...faults.map(({ message }) => message)];
  throw new InputError(contentDirectory, lines.join('\n  '));
}

/** Reads and validates `content/`. Throws one `InputError` that lists every faulty file with its cause. */
export function readEditorialContent(contentDirectory: string): EditorialContent {
  const fileNames = readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' }).sort();
  const fileFaults: InputError[] = [];

  function readEntries<Entry>(
    directoryName: string,
    readFile: (filePath: string) => Entry | Entry[],
  ): Entry[] {
    return fileNames
      .filter((fileName) => fileName.startsWith(directoryName + path.sep) && /\.ya?ml$/.test(fileName))
      .flatMap((fileName) => {
        try {
          return readFile(path.join(contentDirectory, fileName));
        } catch (error) {
          if (!(error instanceof InputError)) throw error;
          fileFaults.push(error);
          return [];
        }
      });
  }

  const content: EditorialContent = {
    places: readEntries('places', (filePath) => ({
      ...readYamlFile(filePath, editorialPlaceSchema),
      filePath,
    })),
    festivals: readEntries('festivals', (filePath) => ({
      ...readYamlFile(filePath, editorialFestivalSchema),
      filePath,
    })),
    events: readEntries('history', readDayFile),
    worldHeritageProperties: readYamlFile(
      path.join(contentDirectory, 'world-heritage.yaml'),
      z.array(worldHeritageSchema),
    ),
  };
  assertNoFaults(fileFaults, contentDirectory);
  assertNoFaults(findContentFaults(content, contentDirectory), contentDirectory);
  return content;
}
