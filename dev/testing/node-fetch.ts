import { runInThisContext } from 'node:vm';

/** The phone presets replace `fetch` with a stub. This restores Node's, for a test with a loopback server. */
export function restoreNodeFetch(): void {
  globalThis.fetch = runInThisContext('fetch');
}
