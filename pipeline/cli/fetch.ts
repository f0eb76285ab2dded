import { parseArgs } from 'node:util';

import { Presets, SingleBar } from 'cli-progress';
import { z } from 'zod';

import { getKoreaDate } from '@/core/calendar/korea-date';
import { DEFAULT_SOURCE_DIRECTORY } from '@/pipeline/default-directories';
import { fetchSources, type IncompleteFile } from '@/pipeline/fetch/fetch-sources';
import { DEFAULT_RETRY_POLICY } from '@/pipeline/fetch/fetch-with-retries';

function parseBaseUrl(optionName: string, value: string): string {
  const url = z.url({ protocol: /^https?$/ }).safeParse(value);
  if (!url.success) throw new Error(`expected --${optionName} to be an http:// or https:// URL`);
  return url.data.replace(/\/+$/, '');
}

function reportIncompleteFiles(incompleteFiles: readonly IncompleteFile[]): void {
  for (const { fileName, message } of incompleteFiles) console.error(`${fileName}: ${message}`);
  const reasons = incompleteFiles.map((file) => file.reason);
  if (reasons.includes('quota')) console.error('TourAPI daily quota exceeded. Run again tomorrow to resume.');
  if (reasons.includes('error')) process.exitCode = 1;
}

async function runFetch(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'source-directory': { type: 'string', default: DEFAULT_SOURCE_DIRECTORY },
      'tour-api-url': { type: 'string', default: 'https://apis.data.go.kr/B551011' },
      'khs-api-url': { type: 'string', default: 'https://www.khs.go.kr/cha' },
    },
  });
  const serviceKey = process.env.TOUR_API_KEY?.trim();
  if (!serviceKey) throw new Error('TOUR_API_KEY is not set; see docs/fetching-sources.md');
  const sourceDirectory = values['source-directory'];
  const tourApiUrl = parseBaseUrl('tour-api-url', values['tour-api-url']);
  const khsApiUrl = parseBaseUrl('khs-api-url', values['khs-api-url']);

  const progressBar = new SingleBar(
    { format: '{bar} {value}/{total} {label}', barsize: 24, clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  progressBar.start(1, 0, { label: '' });
  const incompleteFiles = await fetchSources({
    sourceDirectory,
    serviceKey,
    tourApiUrl,
    khsApiUrl,
    today: getKoreaDate(Date.now()),
    retryPolicy: DEFAULT_RETRY_POLICY,
    onProgress(label, completedCount, totalCount) {
      progressBar.setTotal(totalCount);
      progressBar.update(completedCount, { label });
    },
  }).finally(() => progressBar.stop());

  if (incompleteFiles.length === 0) console.log(`${sourceDirectory} is up to date.`);
  else reportIncompleteFiles(incompleteFiles);
}

runFetch().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
