import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenseNotices } from './collect-license-notices';

const OUTPUT_FILE = path.join(__dirname, '../../features/settings/utils/license-notices.json');

writeFileSync(OUTPUT_FILE, `${JSON.stringify(collectLicenseNotices(), null, 2)}\n`);
