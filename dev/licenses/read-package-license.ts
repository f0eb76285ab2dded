import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type PackageLicense = Readonly<{ name: string; license: string; paragraphs: readonly string[] }>;

/** Apache-2.0 requires a package's NOTICE file beside its licence. */
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(\.(md|txt))?$/i;
const HORIZONTAL_RULE_PATTERN = /^[-=]{5,}\s*$/gm;

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** For each MIT package that is published without a licence file, the copyright line in its repository. */
const MIT_COPYRIGHT_LINES: Readonly<Record<string, string>> = {
  '@react-native-community/slider': 'Copyright (c) 2019 callstack',
  '@react-native/assets-registry': META_COPYRIGHT,
  '@react-native/js-polyfills': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  'metro-runtime': META_COPYRIGHT,
};

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at the width of a phone. */
export function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '));
}

/** The project's own LICENSE supplies the terms. */
export function createMitParagraphs(copyrightLine: string): string[] {
  return readParagraphs('LICENSE').map((text) => (text.startsWith('Copyright') ? copyrightLine : text));
}

function readLicenseParagraphs(packageDirectory: string, packageName: string): string[] {
  const fileNames = readdirSync(packageDirectory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  if (fileNames.length > 0) {
    return fileNames.sort().flatMap((fileName) => readParagraphs(path.join(packageDirectory, fileName)));
  }

  const copyrightLine = MIT_COPYRIGHT_LINES[packageName];
  if (!copyrightLine)
    throw new Error(`${packageName} has no licence file and no entry in MIT_COPYRIGHT_LINES`);
  return createMitParagraphs(copyrightLine);
}

export function readPackageLicense(packageDirectory: string): PackageLicense {
  const { name, license, licenses } = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
  // `licenses` is the deprecated form of the field.
  const identifier = license ?? licenses?.[0]?.type;
  if (typeof identifier !== 'string') throw new Error(`${name} declares no licence in its package.json`);

  return { name, license: identifier, paragraphs: readLicenseParagraphs(packageDirectory, name) };
}
