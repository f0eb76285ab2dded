/**
 * Lets plain Node render the maps for the benchmark. Import it before React: every native view then is a host
 * element that draws nothing, and React runs its production build.
 */
import Module from 'node:module';
import path from 'node:path';

import { noop } from 'es-toolkit';
import { buildSync } from 'esbuild';

const WINDOW_SIZE = { width: 390, height: 844 };

/** Accepts any chain of calls, as a gesture builder does. */
const gestureBuilder: object = new Proxy({}, { get: () => () => gestureBuilder });

function useSharedValue(value: number): object {
  const { useState } = module.require('react') as typeof import('react');
  return useState(() => ({ get: () => value, set: noop }))[0];
}

const MODULE_EXPORTS: Record<string, object> = {
  'react-native': {
    View: 'View',
    Text: 'Text',
    TouchableOpacity: 'TouchableOpacity',
    StyleSheet: { create: (styles: object) => styles },
    Dimensions: { get: () => WINDOW_SIZE },
    LayoutAnimation: { Presets: {} },
    Platform: { OS: 'android' },
    useColorScheme: () => 'light',
  },
  'react-native-maps': { default: 'MapView', Marker: 'Marker' },
  'react-native-svg': { default: 'Svg', Circle: 'Circle', G: 'G', Path: 'Path' },
  'react-native-gesture-handler': {
    Gesture: gestureBuilder,
    GestureDetector: 'GestureDetector',
    GestureHandlerRootView: 'View',
  },
  'react-native-reanimated': {
    default: { View: 'View' },
    Easing: { out: noop },
    interpolateColor: noop,
    useAnimatedReaction: noop,
    useAnimatedStyle: (getStyle: () => object) => getStyle(),
    useReducedMotion: () => false,
    useSharedValue,
  },
  'react-native-worklets': {},
  '@expo/vector-icons/Ionicons': { default: 'Text' },
  'expo-status-bar': { StatusBar: 'StatusBar' },
  // The map imports these for its overlays, which the benchmark never shows.
  '@/components/navigation/bottom-dock': { useBottomInset: () => 0 },
  '@/components/primitives/status-views': {},
  '@/features/map/components/place-chooser': {},
};

function registerModule(name: string, moduleExports: object): void {
  const filePath = require.resolve(name);
  require.cache[filePath] = Object.assign(new Module(filePath), {
    loaded: true,
    exports: { __esModule: true, ...moduleExports },
  });
}

/** Loads a package that is published as JSX. */
function compilePackage(name: string): object {
  const outfile = path.resolve(__dirname, '../../build/bench', `${name}.cjs`);
  buildSync({
    entryPoints: [require.resolve(name)],
    outfile,
    bundle: true,
    packages: 'external',
    format: 'cjs',
    loader: { '.js': 'jsx' },
  });
  return module.require(outfile);
}

Object.assign(process.env, { NODE_ENV: 'production' });

for (const [name, moduleExports] of Object.entries(MODULE_EXPORTS)) registerModule(name, moduleExports);
registerModule('react-native-map-clustering', compilePackage('react-native-map-clustering'));

// Metro turns an asset into a number.
for (const extension of ['.png', '.ttf']) {
  require.extensions[extension] = (assetModule) => Object.assign(assetModule, { exports: 1 });
}
