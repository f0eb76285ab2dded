import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readJsonFile } from '@/pipeline/input/read-json';

import { fetchAllPages } from './fetch-pages';
import { replaceFile } from './record-file';
import type { TourApiClient } from './tour-api-client';
import { KOREAN_SERVICE } from './tour-api-datasets';

export const CATEGORY_CODES_FILE = 'tourapi/category-codes.json';

const CATEGORY_LEVELS = ['lclsSystm1', 'lclsSystm2', 'lclsSystm3'];

/** Updates the names of the classification codes, keeping retired codes that older records still use. */
export async function refreshCategoryCodes(callApi: TourApiClient, sourceDirectory: string): Promise<void> {
  const filePath = path.join(sourceDirectory, CATEGORY_CODES_FILE);
  const namesByCode = existsSync(filePath) ? readJsonFile(filePath, z.record(z.string(), z.string())) : {};

  const items = await fetchAllPages((pageNumber) =>
    callApi(`${KOREAN_SERVICE.name}/lclsSystmCode2`, { lclsSystmListYn: 'Y' }, pageNumber),
  );
  for (const item of items) {
    for (const level of CATEGORY_LEVELS) {
      const code = item[`${level}Cd`];
      const name = item[`${level}Nm`];
      if (code && name) namesByCode[code] = name;
    }
  }
  await replaceFile(filePath, `${JSON.stringify(namesByCode, null, 2)}\n`);
}
