import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { EXPORT_DIRECTORY } from '@/native-checks/check-config';
import { exportBundles } from '@/native-checks/run-expo';

import { collectLicenseNotices } from './collect-license-notices';
import { listShippedPackages } from './list-shipped-packages';

const OUTPUT_PATH = 'features/settings/utils/license-notices.json';

async function writeLicenseNotices(): Promise<void> {
  exportBundles();
  const notices = collectLicenseNotices(listShippedPackages(EXPORT_DIRECTORY));
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(notices), formatOptions));
  console.log(`Wrote the notices of ${notices.libraries.length} packages to ${OUTPUT_PATH}`);
}

void writeLicenseNotices();
