import type { ZodError } from 'zod';

/** A fault in a file or an argument. The command prints its message without a stack trace. */
export class InputError extends Error {
  /** @param location A file path, `path:line`, or the name of an option. */
  constructor(location: string, cause: string) {
    super(`${location}: ${cause}`);
    this.name = 'InputError';
  }
}

export function describeSchemaError(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
