/** Compiles `MODULE_NAMES` with the Babel settings of an Android release, into the file that the argument names. */
import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const MODULE_NAMES = [
  '@react-native/assets-registry/registry',
  'react-native',
  'react-native-map-clustering',
  'react-native-maps',
  'react-native-svg',
];

const METRO_CALLER = { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes', isDev: false };

const babelPlugin: Plugin = {
  name: 'babel',
  setup({ onLoad }) {
    // It would replace Node's timers, console and fetch with ones that need native code.
    onLoad({ filter: /\bInitializeCore\.js$/ }, () => ({ contents: '' }));
    onLoad({ filter: /\.[jt]sx?$/ }, async ({ path }) => {
      const result = await transformFileAsync(path, { envName: 'production', caller: METRO_CALLER });
      return { contents: result?.code ?? '' };
    });
  },
};

void build({
  stdin: {
    contents: MODULE_NAMES.map((name) => `exports['${name}'] = require('${name}');`).join('\n'),
    resolveDir: __dirname,
  },
  outfile: process.argv[2],
  bundle: true,
  platform: 'node',
  mainFields: ['react-native', 'main'],
  resolveExtensions: ['.android', '.native', ''].flatMap((platform) =>
    ['.tsx', '.ts', '.js'].map((extension) => platform + extension),
  ),
  external: ['react', 'scheduler', 'supercluster'],
  loader: { '.png': 'empty' },
  plugins: [babelPlugin],
});
