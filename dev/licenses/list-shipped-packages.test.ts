import { listPackageDirectories } from './list-shipped-packages';

it.each([
  ['/node_modules/zod/v4/core/api.js', 'node_modules/zod'],
  ['/node_modules/@babel/runtime/helpers/get.js', 'node_modules/@babel/runtime'],
  ['/node_modules/outer/node_modules/@scope/inner/index.js', 'node_modules/outer/node_modules/@scope/inner'],
  ['/project/node_modules/expo-system-ui', 'node_modules/expo-system-ui'],
])('maps %s to %s', (filePath, expectedDirectory) => {
  expect(listPackageDirectories([filePath])).toEqual([expectedDirectory]);
});

it('lists a package that is both bundled and linked once', () => {
  expect(
    listPackageDirectories(['/node_modules/expo/src/Expo.ts', '/project/node_modules/expo']),
  ).toHaveLength(1);
});

it('omits the files and native modules of the project', () => {
  expect(listPackageDirectories(['/index.ts', '/project/modules/audio-focus'])).toEqual([]);
});
