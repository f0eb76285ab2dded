import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** In a debug build the development client chooses the bundle and starts the host. */
const HOST_STARTUP = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

/**
 * With scene support, Expo starts JavaScript only when a scene connects. iOS connects none when it launches
 * the app for a location or a background task, so the app delegate starts the host, and a later scene reuses it.
 */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: HOST_STARTUP,
      tag: 'background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
