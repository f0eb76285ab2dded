export type LicenseNotice = Readonly<{
  name: string;
  /** The identifier that the package declares, usually an SPDX expression. */
  license: string;
  /** The licence text, as indexes into `LicenseNotices.paragraphs`. */
  paragraphIndexes: readonly number[];
}>;

export type LicenseNotices = Readonly<{
  fonts: readonly LicenseNotice[];
  libraries: readonly LicenseNotice[];
  /** Most texts differ only in their copyright line, so each distinct paragraph is stored once. */
  paragraphs: readonly string[];
}>;
