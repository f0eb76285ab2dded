import { LANGUAGES, type Language } from './languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function parseLanguageTag(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code === 'zh') {
    if (subtags.includes('hans')) return 'zh-Hans';
    return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
  }
  // Android reports Indonesian under its withdrawn ISO 639 code.
  if (code === 'in') return 'id';
  return LANGUAGES.find((language) => language === code);
}

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(parseLanguageTag).find((language) => language !== undefined) ?? 'en';
}
