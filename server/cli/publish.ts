import { parseArgs } from 'node:util';

import { publishRelease } from '@/server/releases/publish-release';

const USAGE = 'Usage: npm run content:publish -- --catalog-directory D --release-directory D [--force]';

async function runPublish(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'catalog-directory': { type: 'string' },
      'release-directory': { type: 'string' },
      force: { type: 'boolean' },
    },
  });
  const { 'catalog-directory': catalogDirectory, 'release-directory': releaseDirectory } = values;
  if (!catalogDirectory || !releaseDirectory) throw new Error(`a directory option is missing\n${USAGE}`);

  const manifest = await publishRelease({ catalogDirectory, releaseDirectory, isForced: values.force });
  console.log(
    `Published version ${manifest.version} (${manifest.placeCount} places) to ${releaseDirectory}.`,
  );
}

runPublish().catch((error: Error) => {
  console.error(`Nothing was published: ${error.message}`);
  process.exitCode = 1;
});
