// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import { getMessages } from './messages';

/** Returns an instance that is ready at once, for the React tree or for a background task. */
export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    // Messages are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
