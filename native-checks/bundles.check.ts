import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_DIRECTORY } from './check-config';

const readJson = (filePath) => JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const countAssets = (extension) => assets.filter((asset) => asset.ext === extension).length;

  it('starts from the phone entry point', () => {
    expect(sources).toEqual(expect.arrayContaining(['/index.ts', '/services/device-services.ts']));
  });

  it('contains nothing from dev/, the pipeline or the server', () => {
    expect(sources.filter((source) => /^\/(dev|pipeline|server|bench|e2e)\//.test(source))).toEqual([]);
  });

  it('contains no Node or browser library', () => {
    expect(
      sources.filter((source) => /\/(node-sqlite3-wasm|react-native-web|opencc-js|fflate)\//.test(source)),
    ).toEqual([]);
  });

  it('ships the catalog archive', () => {
    expect(countAssets('zip')).toBe(1);
  });

  it('ships five Lexend weights and Ionicons, and no other font', () => {
    expect(countAssets('ttf')).toBe(6);
  });
});
