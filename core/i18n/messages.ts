import type { Language } from './languages';
import alerts from './locales/alerts.json';
import audio from './locales/audio.json';
import common from './locales/common.json';
import explore from './locales/explore.json';
import festivals from './locales/festivals.json';
import history from './locales/history.json';
import map from './locales/map.json';
import onboarding from './locales/onboarding.json';
import place from './locales/place.json';
import saved from './locales/saved.json';
import settings from './locales/settings.json';
import updates from './locales/updates.json';
import widget from './locales/widget.json';

/** One file per feature, each holding all ten languages. The file name is the first segment of a key. */
const LOCALE_FILES = {
  alerts,
  audio,
  common,
  explore,
  festivals,
  history,
  map,
  onboarding,
  place,
  saved,
  settings,
  updates,
  widget,
} satisfies Record<string, Record<Language, object>>;

type LocaleFiles = typeof LOCALE_FILES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof LocaleFiles]: LocaleFiles[Feature]['en'] } };
  }
}

export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(LOCALE_FILES).map(([feature, file]) => [feature, file[language]]));
}
