import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

import nativeStrings from './native-strings.json';
import { LANGUAGES, type Language } from '../core/i18n/languages';

export const WIDGET_NAME_RESOURCE = 'widget_name';

function createLocale(language: Language): NonNullable<ExpoConfig['locales']>[string] {
  const { foregroundLocation, backgroundLocation, widgetName } = nativeStrings[language];
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: foregroundLocation,
      NSLocationAlwaysAndWhenInUseUsageDescription: backgroundLocation,
    },
    android: { [WIDGET_NAME_RESOURCE]: widgetName },
  };
}

/** Translates the text that the system shows: permission prompts and the name in Android's widget picker. */
export const withNativeLocales: ConfigPlugin = (config) => {
  const locales = {
    ...Object.fromEntries(LANGUAGES.map((language) => [language, createLocale(language)])),
    // Android 14 and earlier look up Indonesian under its legacy code. This entry is last, because Expo
    // writes no iOS locale after one without iOS strings.
    in: { android: { [WIDGET_NAME_RESOURCE]: nativeStrings.id.widgetName } },
  };

  // Android needs a default value for every translated resource.
  return withStringsXml({ ...config, locales }, (mod) => {
    const defaultName = { $: { name: WIDGET_NAME_RESOURCE }, _: nativeStrings.en.widgetName };
    mod.modResults = AndroidConfig.Strings.setStringItem([defaultName], mod.modResults);
    return mod;
  });
};
