import { readdirSync } from 'node:fs';
import path from 'node:path';

import { writeFiles } from '@/dev/testing/pipeline-fixture';

import { replaceDirectory } from './replace-directory';

function writeManifest(directory: string) {
  writeFiles({ 'manifest.json': '{}' }, directory);
}

it('replaces an earlier build and leaves no temporary directory', () => {
  const parentDirectory = writeFiles({ 'catalog/report.json': '{}' });

  replaceDirectory(path.join(parentDirectory, 'catalog'), writeManifest);

  expect(readdirSync(parentDirectory, { recursive: true })).toEqual(['catalog', 'catalog/manifest.json']);
});

it('keeps the earlier build when writing fails part-way', () => {
  const parentDirectory = writeFiles({ 'catalog/report.json': '{}' });
  const failWriting = (directory: string) => {
    writeManifest(directory);
    throw new Error('disk full');
  };

  expect(() => replaceDirectory(path.join(parentDirectory, 'catalog'), failWriting)).toThrow('disk full');
  expect(readdirSync(parentDirectory, { recursive: true })).toEqual(['catalog', 'catalog/report.json']);
});

it('refuses to replace a directory that holds other files', () => {
  const directory = writeFiles({ 'notes.txt': 'keep' });

  expect(() => replaceDirectory(directory, writeManifest)).toThrow('holds "notes.txt"');
  expect(readdirSync(directory)).toEqual(['notes.txt']);
});
