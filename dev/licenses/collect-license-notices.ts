import { groupBy, isEqual, sortBy, uniq, uniqWith } from 'es-toolkit';

import type { LicenseNotice, LicenseNotices } from '@/features/settings/utils/license-notice';

import {
  createMitParagraphs,
  readPackageLicense,
  readParagraphs,
  type PackageLicense,
} from './read-package-license';

const LEXEND_LICENSE_PATH = 'node_modules/@expo-google-fonts/lexend/LICENSE_FONT';
const IONICONS_COPYRIGHT = 'Copyright (c) 2015-present Ionic (http://ionic.io/)';

/** Installed versions of one package share an entry, which holds each of their distinct texts. */
function mergeVersions(packageLicenses: readonly PackageLicense[]): PackageLicense[] {
  const groups = groupBy(uniqWith(packageLicenses, isEqual), ({ name, license }) => `${name} ${license}`);
  return Object.values(groups).map((versions) =>
    versions.reduce((merged, { paragraphs }) => ({
      ...merged,
      paragraphs: [...merged.paragraphs, ...paragraphs],
    })),
  );
}

/** Reads the licences of the app's fonts and of `packageDirectories`. */
export function collectLicenseNotices(packageDirectories: readonly string[]): LicenseNotices {
  const fonts = [
    { name: 'Lexend', license: 'OFL-1.1', paragraphs: readParagraphs(LEXEND_LICENSE_PATH) },
    { name: 'Ionicons', license: 'MIT', paragraphs: createMitParagraphs(IONICONS_COPYRIGHT) },
  ];
  const libraries = sortBy(mergeVersions(packageDirectories.map(readPackageLicense)), ['name']);
  const distinctParagraphs = uniq([...fonts, ...libraries].flatMap(({ paragraphs }) => paragraphs));

  function createNotice({ name, license, paragraphs }: PackageLicense): LicenseNotice {
    return { name, license, paragraphIndexes: paragraphs.map((text) => distinctParagraphs.indexOf(text)) };
  }

  return {
    fonts: fonts.map(createNotice),
    libraries: libraries.map(createNotice),
    paragraphs: distinctParagraphs,
  };
}
