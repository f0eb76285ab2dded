import type { DownloadOptions } from '@/services/files/file-service';

/** Streams the body of `url` to `writeChunk` with the progress and abort behaviour of a native download. */
export async function downloadChunks(
  url: string,
  { signal, onProgress }: DownloadOptions,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => unknown,
): Promise<void> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);

  const reader = response.body.getReader();
  let receivedBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    await writeChunk(result.value);
    receivedBytes += result.value.length;
    onProgress(receivedBytes);
  }
}
