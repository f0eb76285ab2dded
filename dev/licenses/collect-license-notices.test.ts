import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';

import { collectLicenseNotices } from './collect-license-notices';

function writePackage(manifest, files = { LICENSE: 'Terms' }) {
  const directory = createTemporaryDirectory();
  const allFiles = {
    'package.json': JSON.stringify({ name: 'example', license: 'MIT', ...manifest }),
    ...files,
  };
  for (const [fileName, text] of Object.entries(allFiles))
    writeFileSync(path.join(directory, fileName), text);
  return directory;
}

function collectLibraryTexts(...packageDirectories) {
  const { libraries, paragraphs } = collectLicenseNotices(packageDirectories);
  return libraries.map(({ paragraphIndexes }) => paragraphIndexes.map((index) => paragraphs[index]));
}

it('keeps the copyright line of each package, in name order', () => {
  const second = writePackage({ name: 'second' }, { LICENSE: 'Copyright B\n\nTerms' });
  const first = writePackage({ name: 'first' }, { 'license.md': 'Copyright A\n\nTerms' });

  expect(collectLibraryTexts(second, first)).toEqual([
    ['Copyright A', 'Terms'],
    ['Copyright B', 'Terms'],
  ]);
});

it('stores a paragraph once, however its lines are wrapped', () => {
  const first = writePackage({ name: 'first' }, { LICENSE: 'Shared licence\r\nterms' });
  const second = writePackage({ name: 'second' }, { LICENSE: 'Shared\n  licence terms\n' });

  const { paragraphs } = collectLicenseNotices([first, second]);

  expect(paragraphs.filter((text) => text.startsWith('Shared'))).toEqual(['Shared licence terms']);
});

it('appends a NOTICE file to the licence', () => {
  expect(collectLibraryTexts(writePackage({}, { NOTICE: 'Credits', LICENSE: 'Terms' }))).toEqual([
    ['Terms', 'Credits'],
  ]);
});

it('lists the versions of a package once, with each distinct licence text', () => {
  const versions = ['Terms', 'Terms', 'New terms'].map((text) => writePackage({}, { LICENSE: text }));

  expect(collectLibraryTexts(...versions)).toEqual([['Terms', 'New terms']]);
});

it('reads the deprecated licenses field', () => {
  const directory = writePackage({ license: undefined, licenses: [{ type: 'BSD' }] });

  expect(collectLicenseNotices([directory]).libraries[0].license).toBe('BSD');
});

it('gives a known package without a licence file the MIT terms under its own copyright line', () => {
  const [paragraphs] = collectLibraryTexts(writePackage({ name: 'metro-runtime' }, {}));

  expect(paragraphs.slice(0, 3)).toEqual([
    'MIT License',
    'Copyright (c) Meta Platforms, Inc. and affiliates.',
    expect.stringMatching(/^Permission is hereby granted/),
  ]);
});

it('refuses an unknown package without a licence file', () => {
  expect(() => collectLicenseNotices([writePackage({}, {})])).toThrow('example has no licence file');
});

it('refuses a package that declares no licence', () => {
  expect(() => collectLicenseNotices([writePackage({ license: undefined })])).toThrow(
    'example declares no licence',
  );
});
