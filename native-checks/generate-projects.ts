import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildCatalogIfStale } from '@/dev/catalog-staleness';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/dev/expo-cli';

import { CHECK_VARIABLES, EXPORT_DIRECTORY, OUTPUT_DIRECTORY, PREBUILD_DIRECTORY } from './check-config';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'core', 'modules', 'plugins', 'targets'];

function runExpo(...expoArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    env: { ...OFFLINE_EXPO_ENVIRONMENT, ...CHECK_VARIABLES, CI: '1' },
    stdio: 'inherit',
  });
}

buildCatalogIfStale();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

// The Hermes compiler has no binary for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo('export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeOptions);

for (const input of PREBUILD_INPUTS) cpSync(input, path.join(PREBUILD_DIRECTORY, input), { recursive: true });
runExpo('prebuild', PREBUILD_DIRECTORY, '--no-install');
