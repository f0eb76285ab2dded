import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PREBUILD_DIRECTORY } from './check-config';
import { exportBundles, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'core', 'modules', 'plugins', 'targets'];

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
exportBundles();

for (const input of PREBUILD_INPUTS) cpSync(input, path.join(PREBUILD_DIRECTORY, input), { recursive: true });
runExpo('prebuild', PREBUILD_DIRECTORY, '--no-install');
