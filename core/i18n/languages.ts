export const LANGUAGES = ['ko', 'en', 'ja', 'zh-Hans', 'zh-Hant', 'es', 'pt', 'vi', 'th', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A text and the language it is written in, which differs from the interface language after a fallback. */
export type TextWithLanguage = Readonly<{ text: string; language: Language }>;

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  es: 'Español',
  pt: 'Português',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
};

/** The order in which content languages are tried: `language`, English, Korean. */
export function listFallbackLanguages(language: Language): Language[] {
  return [...new Set<Language>([language, 'en', 'ko'])];
}
