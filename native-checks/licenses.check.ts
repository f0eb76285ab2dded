import { collectLicenseNotices } from '@/dev/licenses/collect-license-notices';
import { listShippedPackages } from '@/dev/licenses/list-shipped-packages';
import committedNotices from '@/features/settings/utils/license-notices.json';

import { EXPORT_DIRECTORY } from './check-config';

const notices = collectLicenseNotices(listShippedPackages(EXPORT_DIRECTORY));
const packageNames = notices.libraries.map(({ name }) => name);

it('matches the committed notices, which `npm run licenses` rewrites', () => {
  expect(committedNotices).toEqual(notices);
});

it.each([
  ['direct dependency', 'react-native'],
  ['transitive dependency', 'scheduler'],
  ['package with native code only', 'expo-system-ui'],
  ['package that only iOS links', 'expo-modules-jsi'],
])('lists the %s %s', (_description, packageName) => {
  expect(packageNames).toContain(packageName);
});

it.each([
  ['server dependency', 'express'],
  ['build tool', '@expo/cli'],
  ['config plugin', 'expo-build-properties'],
])('omits the %s %s', (_description, packageName) => {
  expect(packageNames).not.toContain(packageName);
});
