import type { Language } from '@/core/i18n/languages';

/** The length limit keeps an unclosed bracket from pairing with one in a later sentence. */
const INNERMOST_BRACKETS = /([(（[［〔【])([^()（）[\]［］〔〕【】\n]{0,120})([)）\]］〕】])/g;
const SPACED_BRACKETS = new RegExp(`( ?)${INNERMOST_BRACKETS.source}`, 'g');
const OUTER_SEPARATORS = /^[\s,，、:：;/·ㆍ-]+|[\s,，、:：;/·ㆍ-]+$/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const HANJA = /\p{Script=Han}/gu;
const HANGUL = /\p{Script=Hangul}/gu;
/** Some sources omit the brackets: `송기수宋騏壽가`. */
const UNBRACKETED_GLOSS = /([가-힣])\p{Script=Han}+/gu;
const HAN_SCRIPT_LANGUAGES: readonly Language[] = ['ja', 'zh-Hans', 'zh-Hant'];

export function isSpeakable(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/** Overwrites bracketed text with underscores of the same length, so that no boundary is found inside it. */
export function maskBrackets(text: string): string {
  const maskedText = text.replace(INNERMOST_BRACKETS, (match) => '_'.repeat(match.length));
  return maskedText === text ? text : maskBrackets(maskedText);
}

function removeForeignScripts(text: string, language: Language): string {
  const textWithoutHanja = HAN_SCRIPT_LANGUAGES.includes(language) ? text : text.replace(HANJA, '');
  return language === 'ko' ? textWithoutHanja : textWithoutHanja.replace(HANGUL, '');
}

function removeBracketedGlosses(text: string, language: Language): string {
  const spokenText = text.replace(
    SPACED_BRACKETS,
    (match, space: string, opening: string, content: string, closing: string) => {
      const spokenContent = removeForeignScripts(content, language);
      if (spokenContent === content) return match;
      const trimmedContent = spokenContent.replace(OUTER_SEPARATORS, '');
      return isSpeakable(trimmedContent) ? space + opening + trimmedContent + closing : '';
    },
  );
  return spokenText === text ? text : removeBracketedGlosses(spokenText, language);
}

/**
 * Removes bracketed Hanja and Hangul that respell the preceding word, unless `language` is written in that
 * script. Other bracketed text stays: `세종(世宗, 1397~1450)` becomes `세종(1397~1450)`.
 */
export function removeGlosses(text: string, language: Language): string {
  return removeBracketedGlosses(language === 'ko' ? text.replace(UNBRACKETED_GLOSS, '$1') : text, language);
}
