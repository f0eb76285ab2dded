import pRetry from 'p-retry';

/** A refusal that repeating the request cannot change. */
export class PermanentApiError extends Error {}

export class QuotaExceededError extends PermanentApiError {}

export type RetryPolicy = Readonly<{ retryCount: number; initialDelayMs: number; timeoutMs: number }>;

export const DEFAULT_RETRY_POLICY: RetryPolicy = { retryCount: 4, initialDelayMs: 1_000, timeoutMs: 60_000 };

export function assertSuccessStatus(status: number): void {
  if (status === 200) return;
  const isTemporary = status >= 500 || status === 408 || status === 429;
  const message = `HTTP status ${status}`;
  throw isTemporary ? new Error(message) : new PermanentApiError(message);
}

async function fetchText(url: string, timeoutMs: number): Promise<{ body: string; status: number }> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    return { body: await response.text(), status: response.status };
  } catch (error) {
    // The original message can quote the URL, which holds the service key.
    const { name, cause } = error as { name: string; cause?: { code?: string } };
    throw new Error(`request failed with ${cause?.code ?? name}`);
  }
}

/** Repeats the request with exponential backoff until `parseResponse` returns or throws `PermanentApiError`. */
export function fetchWithRetries<Result>(
  url: string,
  parseResponse: (body: string, status: number) => Result,
  { retryCount, initialDelayMs, timeoutMs }: RetryPolicy,
): Promise<Result> {
  return pRetry(
    async () => {
      const { body, status } = await fetchText(url, timeoutMs);
      return parseResponse(body, status);
    },
    {
      retries: retryCount,
      minTimeout: initialDelayMs,
      randomize: true,
      shouldRetry: (error) => !(error instanceof PermanentApiError),
    },
  );
}
