import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/core/i18n/use-language';

import type { Translator } from '../utils/phrase-rules';

export function useTranslator(): Translator {
  const { t } = useTranslation();
  return { t, language: useLanguage() };
}
