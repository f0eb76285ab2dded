import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

/** Matches up to the innermost package, as in `node_modules/a/node_modules/@scope/b`. */
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/?)+/;

function listBundledFiles(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8')).sources);
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const cliArguments = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listLinkedDirectories(platform: string): string[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ];
}

/** Returns the sorted directories, relative to the project, of the npm packages that contain `filePaths`. */
export function listPackageDirectories(filePaths: readonly string[]): string[] {
  const directories = filePaths.flatMap(
    (filePath) => filePath.replaceAll(path.sep, '/').match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  return [...new Set(directories.map((directory) => directory.replace(/\/$/, '')))].sort();
}

/**
 * Returns the directories of the packages that have code in a bundle of `exportDirectory` or in a native project.
 * The dependency tree cannot answer this: it also holds the server and the build tools of Expo and React Native.
 */
export function listShippedPackages(exportDirectory: string): string[] {
  return listPackageDirectories([
    ...listBundledFiles(exportDirectory),
    ...['ios', 'android'].flatMap(listLinkedDirectories),
  ]);
}
