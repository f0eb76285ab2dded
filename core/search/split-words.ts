import { splitConsonantClusters } from './hangul-patterns';

/** Latin accents, apostrophes, and the dots that a ten-key Korean keyboard shows while it composes a vowel. */
const IGNORED_PATTERN = /[\u0300-\u036f]|['`‘’ʻʼ]|\u119e|\u11a2|\u00ad|\u200b/g;

/** `%` and `_` count as letters, so they match only themselves. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}%_]+/gu;

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/**
 * Splits a name or a query into normalized words: lower case, standard width, composed Hangul, katakana for
 * hiragana, and no Latin accents. Kana and Thai marks stay.
 */
export function splitWords(text: string): string[] {
  const normalizedText = splitConsonantClusters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .replace(/[đð]/g, 'd')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET));
  return normalizedText.match(WORD_PATTERN) ?? [];
}
