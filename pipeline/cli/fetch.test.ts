import { execFile } from 'node:child_process';

import {
  FAKE_SERVICE_KEY,
  startFakePublisherApi,
  type FakePublisherApi,
} from '@/dev/testing/fake-publisher-api';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';

let api: FakePublisherApi;

beforeEach(async () => {
  api = await startFakePublisherApi();
});

afterEach(() => api.close());

function runCommand(serviceKey: string): Promise<{ exitCode: unknown; output: string }> {
  const commandArguments = [
    '--import=tsx',
    'pipeline/cli/fetch.ts',
    `--source-directory=${createTemporaryDirectory()}`,
    `--tour-api-url=${api.tourApiUrl}/`,
    `--khs-api-url=${api.khsApiUrl}`,
  ];
  const env = { ...process.env, TOUR_API_KEY: serviceKey };
  return new Promise((resolve) => {
    execFile(process.execPath, commandArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

it('sends nothing without TOUR_API_KEY', async () => {
  expect(await runCommand('')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('TOUR_API_KEY is not set'),
  });
  expect(api.requestUrls).toEqual([]);
});

it('exits with 0 and explains how to resume at the quota', async () => {
  api.remainingQuota = 1;

  expect(await runCommand(FAKE_SERVICE_KEY)).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Run again tomorrow'),
  });
});

it('exits with 1 and does not print a rejected key', async () => {
  const { exitCode, output } = await runCommand('rejected-key');

  expect([exitCode, output]).toEqual([1, expect.stringContaining('TourAPI error 30')]);
  expect(output).not.toContain('rejected-key');
});
