export type LicenseNotice = Readonly<{
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Null when the package is published without a licence file. */
  text: string | null;
}>;
