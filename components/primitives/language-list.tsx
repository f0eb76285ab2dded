import type { ReactNode } from 'react';

import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '@/core/i18n/languages';
import { useLanguage } from '@/core/i18n/use-language';

import { OptionList } from './option-list';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_ENDONYMS[language],
  language,
}));

export function LanguageList({ onSelect }: Readonly<{ onSelect: (language: Language) => void }>): ReactNode {
  return <OptionList options={LANGUAGE_OPTIONS} selectedValue={useLanguage()} onSelect={onSelect} />;
}
