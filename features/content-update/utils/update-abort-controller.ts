import { ContentUpdateError, type UpdateErrorCode } from './content-update-error';

/** An AbortController that keeps the first reason. React Native's own discards it. */
export type UpdateAbortController = Readonly<{
  signal: AbortSignal;
  abort(code: UpdateErrorCode, message: string): void;
  getReason(): ContentUpdateError | undefined;
}>;

export function createUpdateAbortController(): UpdateAbortController {
  const controller = new AbortController();
  let reason: ContentUpdateError | undefined;
  return {
    signal: controller.signal,
    abort(code, message) {
      reason ??= new ContentUpdateError(code, message);
      controller.abort();
    },
    getReason: () => reason,
  };
}
