import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/core/i18n/languages';
import { previewConfig } from '@/e2e/support/preview-config';

/** One project per language: `npm run screenshots -- --project th --grep 'festivals at 200%'`. */
export default defineConfig(previewConfig, {
  fullyParallel: true,
  projects: LANGUAGES.map((language) => ({ name: language })),
});
