import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from '@/features/settings/utils/license-notice';
import packageJson from '@/package.json';

const PACKAGES_DIRECTORY = path.join(__dirname, '../../node_modules');
const HORIZONTAL_RULE_PATTERN = /^-{5,}$/gm;
const LEXEND_PACKAGE = '@expo-google-fonts/lexend';

/** Production dependencies that only the server uses. Any other one counts as part of the app. */
const SERVER_PACKAGES = new Set([
  'escape-html',
  'express',
  'express-rate-limit',
  'fflate',
  'helmet',
  'node-pg-migrate',
  'node-sqlite3-wasm',
  'pg',
  'pino',
  'tsx',
]);

function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(path.join(PACKAGES_DIRECTORY, packageName, fileName), 'utf8');
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicenseNotice(name: string): LicenseNotice {
  const fileName = readdirSync(path.join(PACKAGES_DIRECTORY, name)).find((entry) =>
    /^licen[cs]e(\.\w+)?$/i.test(entry),
  );
  return {
    name,
    license: JSON.parse(readPackageFile(name, 'package.json')).license,
    text: fileName ? unwrapParagraphs(readPackageFile(name, fileName)) : null,
  };
}

/** Reads the licences of the app's fonts and direct dependencies from the installed packages. */
export function collectLicenseNotices(): Record<'fonts' | 'libraries', LicenseNotice[]> {
  return {
    fonts: [
      {
        name: 'Lexend',
        license: 'OFL-1.1',
        text: unwrapParagraphs(readPackageFile(LEXEND_PACKAGE, 'LICENSE_FONT')),
      },
      { ...readLicenseNotice('@expo/vector-icons'), name: 'Ionicons' },
    ],
    libraries: Object.keys(packageJson.dependencies)
      .filter((name) => !SERVER_PACKAGES.has(name))
      .map(readLicenseNotice),
  };
}
