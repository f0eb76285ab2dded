import { foldRomanization } from './fold-romanization';
import { expandInitials, listSyllableCompletions } from './hangul-patterns';

/** Each form has its own table, so a query scans only names in its script. `other` is Han, kana and Thai. */
export const KEY_FORMS = ['hangul', 'other', 'latin', 'phonetic'] as const;

export type KeyForm = (typeof KEY_FORMS)[number];

const FORM_PATTERNS: Record<KeyForm, RegExp> = {
  hangul: /[가-힣\u1100-\u11ff]/,
  other: /[^ -\u024f가-힣\u1100-\u11ff]/,
  latin: /[ -\u024f]/,
  phonetic: /^[a-z\d]+$/,
};

/** The form of the keys that can contain normalized `text`. */
export function selectKeyForm(text: string): KeyForm {
  return KEY_FORMS.find((form) => FORM_PATTERNS[form].test(text)) ?? 'latin';
}

function capitalizeWord(word: string): string {
  return word.replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

/**
 * Joins the names of one place, each a list of normalized words, as `|GyeongbokgungPalace|IstanaGyeongbokgung|`.
 * Capitals stand in for spaces, so one text serves both matching, which ignores spaces, and ranking by word.
 */
export function formatSearchKeys(names: readonly (readonly string[])[], form: KeyForm): string {
  const keys = names
    .filter((words) => FORM_PATTERNS[form].test(words.join('')))
    .map((words) => (form === 'phonetic' ? foldRomanization(words) : words).map(capitalizeWord).join(''));
  return ['', ...new Set(keys), ''].join('|');
}

/** GLOB pattern for normalized `text` that starts a word of a key. Such text holds no GLOB operator. */
export function buildKeyPattern(text: string): string {
  return expandInitials(
    capitalizeWord(text).replace(/[a-z]/g, (letter) => `[${letter}${letter.toUpperCase()}]`),
  );
}

/** Like `buildKeyPattern`, but a last Hangul syllable may be incomplete. */
export function listPrefixPatterns(text: string): string[] {
  if (!/[가-힣]$/.test(text)) return [buildKeyPattern(text)];
  const stemPattern = buildKeyPattern(text.slice(0, -1));
  return listSyllableCompletions(text.slice(-1)).map((completion) => stemPattern + completion);
}
