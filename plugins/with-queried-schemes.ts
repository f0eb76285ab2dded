import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Lets the app detect whether another app handles each of `schemes`. */
export const withQueriedSchemes: ConfigPlugin<string[]> = (config, schemes) => {
  const iosConfig = withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = schemes;
    return mod;
  });

  return withAndroidManifest(iosConfig, (mod) => {
    const intent = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    mod.modResults.manifest.queries = [{ intent }];
    return mod;
  });
};
