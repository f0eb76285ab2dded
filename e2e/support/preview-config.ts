import { cpus } from 'node:os';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;
const PROJECT_ROOT = path.join(__dirname, '../..');

/** Set PREVIEW_URL to test a running `npm run dev` in place of a new production export. */
const previewUrl = process.env.PREVIEW_URL;

export const previewConfig: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_ROOT, 'build/test-results'),
  reporter: 'list',
  workers: Math.ceil(cpus().length / 2),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `tsx e2e/support/serve-preview.ts ${PREVIEW_PORT}`,
        cwd: PROJECT_ROOT,
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
};
