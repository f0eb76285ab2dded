/**
 * Lets plain Node render the maps for the benchmark. Import it before React. The JavaScript of React Native and of
 * the map libraries then runs as in an Android release build, and only their native code is replaced.
 */
import { execFileSync } from 'node:child_process';
import Module from 'node:module';
import path from 'node:path';

import { noop } from 'es-toolkit';
import type { PropsWithChildren } from 'react';

import { isOutputStale } from '@/dev/output-staleness';

import { NATIVE_GLOBALS } from './native-globals';

const BUNDLE_PATH = path.resolve('build/bench/native-libraries.cjs');

// React selects its build when it loads, and an import would load it before this assignment.
Object.assign(process.env, { NODE_ENV: 'production' });
const { useState } = module.require('react') as typeof import('react');

/** Accepts any chain of calls, as a gesture builder does. */
const gestureBuilder: object = new Proxy({}, { get: () => () => gestureBuilder });

function useSharedValue(value: number): object {
  return useState(() => ({ get: () => value, set: noop }))[0];
}

/** The tile map and its baseline render none of these. */
const STUB_MODULES: Record<string, object> = {
  'react-native-gesture-handler': {
    Gesture: gestureBuilder,
    GestureDetector: ({ children }: PropsWithChildren) => children,
    GestureHandlerRootView: 'RCTView',
  },
  'react-native-reanimated': {
    default: { View: 'RCTView' },
    Easing: { out: noop },
    interpolateColor: noop,
    useAnimatedReaction: noop,
    useAnimatedStyle: (getStyle: () => object) => getStyle(),
    useReducedMotion: () => false,
    useSharedValue,
  },
  'react-native-worklets': {},
  '@expo/vector-icons/Ionicons': { default: 'RCTText' },
  'expo-status-bar': { StatusBar: () => null },
  // The map imports these for its overlays, which the benchmark never shows.
  '@/components/navigation/bottom-dock': { useBottomInset: () => 0 },
  '@/components/primitives/status-views': {},
  '@/features/map/components/place-chooser': {},
};

function registerModule(name: string, moduleExports: object): void {
  const filePath = require.resolve(name);
  require.cache[filePath] = Object.assign(new Module(filePath), { loaded: true, exports: moduleExports });
}

function loadBundledModules(): Record<string, object> {
  const script = require.resolve('./bundle-libraries');
  if (isOutputStale(BUNDLE_PATH, [script, 'package-lock.json'])) {
    console.log('Compiling React Native for Node.');
    execFileSync(process.execPath, ['--import', 'tsx', script, BUNDLE_PATH]);
  }
  return module.require(BUNDLE_PATH);
}

/** Exports an asset as Metro does: as its number in the asset registry. */
function loadAsset(assetModule: NodeJS.Module, filePath: string): void {
  const { name, ext } = path.parse(filePath);
  assetModule.exports = module
    .require('@react-native/assets-registry/registry')
    .registerAsset({ name, type: ext.slice(1), httpServerLocation: '/assets', scales: [1, 2, 3] });
}

Object.assign(globalThis, NATIVE_GLOBALS);
Object.assign(require.extensions, { '.png': loadAsset, '.ttf': loadAsset });

for (const [name, moduleExports] of Object.entries(loadBundledModules())) registerModule(name, moduleExports);
for (const [name, moduleExports] of Object.entries(STUB_MODULES)) {
  registerModule(name, { __esModule: true, ...moduleExports });
}
