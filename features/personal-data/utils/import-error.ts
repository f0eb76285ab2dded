type ImportErrorCode =
  'too-large' | 'invalid-json' | 'unknown-format' | 'newer-version' | 'invalid-favorite' | 'invalid-visit';

/** The picked file was refused, and nothing was changed. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  /** `entryNumber` is the position of the invalid favourite or visit, from 1. */
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly entryNumber?: number,
  ) {
    super(message);
  }
}
