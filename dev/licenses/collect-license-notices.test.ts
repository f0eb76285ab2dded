import licenseNotices from '@/features/settings/utils/license-notices.json';

import { collectLicenseNotices } from './collect-license-notices';

it('matches the committed notices, which `npm run licenses` rewrites', () => {
  expect(licenseNotices).toEqual(collectLicenseNotices());
});

it('lists an app dependency and omits a server dependency', () => {
  const names = collectLicenseNotices().libraries.map((notice) => notice.name);

  expect(names).toContain('react-native');
  expect(names).not.toContain('express');
});
