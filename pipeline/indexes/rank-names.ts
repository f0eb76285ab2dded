import { listFallbackLanguages, type Language } from '@/core/i18n/languages';
import type { CatalogPlace } from '@/pipeline/catalog-content';

const LATIN_NAME_PATTERN = /^\P{Letter}*\p{Script=Latin}/u;

const NATIVE_NAME_PATTERNS: Partial<Record<Language, RegExp>> = {
  ko: /\p{Script=Hangul}/u,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  'zh-Hans': /\p{Script=Han}/u,
  'zh-Hant': /\p{Script=Han}/u,
  th: /\p{Script=Thai}/u,
};

/** Maps each place id to the rank of its displayed name. Names in the script of `language` come first. */
export function rankNames(places: readonly CatalogPlace[], language: Language): Map<string, number> {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const nativePattern = NATIVE_NAME_PATTERNS[language] ?? LATIN_NAME_PATTERN;
  const fallbackLanguages = listFallbackLanguages(language);

  const entries = places.map(({ id, texts }) => {
    const name = fallbackLanguages.map((candidate) => texts[candidate]?.name).find(Boolean) ?? '';
    return {
      id,
      scriptRank: nativePattern.test(name) ? 0 : 1,
      sortKey: name.replace(/^[\p{P}\p{S}\s]+/u, ''),
    };
  });
  entries.sort((a, b) => a.scriptRank - b.scriptRank || compare(a.sortKey, b.sortKey));
  return new Map(entries.map(({ id }, rank) => [id, rank]));
}
