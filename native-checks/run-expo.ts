import { execFileSync } from 'node:child_process';

import { buildCatalogIfStale } from '@/dev/catalog-staleness';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/dev/expo-cli';

import { CHECK_VARIABLES, EXPORT_DIRECTORY } from './check-config';

export function runExpo(...expoArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    env: { ...OFFLINE_EXPO_ENVIRONMENT, ...CHECK_VARIABLES, CI: '1' },
    stdio: 'inherit',
  });
}

/** Replaces the contents of `EXPORT_DIRECTORY`. */
export function exportBundles(): void {
  buildCatalogIfStale();
  // The Hermes compiler has no binary for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo('export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeOptions);
}
