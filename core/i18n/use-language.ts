import { useTranslation } from 'react-i18next';

import type { Language } from './languages';

/** The interface language. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
