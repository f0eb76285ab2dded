import { utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { isOutputStale } from './output-staleness';
import { createTemporaryDirectory } from './testing/temporary-directory';

function writeManifest(ageMs) {
  const manifestPath = path.join(createTemporaryDirectory(), 'manifest.json');
  const buildTime = new Date(Date.now() - ageMs);
  writeFileSync(manifestPath, '{}');
  utimesSync(manifestPath, buildTime, buildTime);
  return manifestPath;
}

it('is stale without a manifest', () => {
  expect(isOutputStale(path.join(createTemporaryDirectory(), 'manifest.json'), [])).toBe(true);
});

it('is stale when an input changed after the build', () => {
  expect(isOutputStale(writeManifest(60_000), [createTemporaryDirectory()])).toBe(true);
});

it('is current when every input is older or absent', () => {
  const inputDirectory = createTemporaryDirectory();

  expect(isOutputStale(writeManifest(-60_000), [inputDirectory, path.join(inputDirectory, 'absent')])).toBe(
    false,
  );
});
