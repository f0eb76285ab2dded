import { foldRomanization } from './fold-romanization';

/** Each form has its own table, so a query scans only names in its script. `other` is Han, kana and Thai. */
export const KEY_FORMS = ['initials', 'hangul', 'other', 'latin', 'phonetic'] as const;

export type KeyForm = (typeof KEY_FORMS)[number];

/** A name as the output of `splitWords`. */
type Words = readonly string[];

const FORM_PATTERNS: Record<KeyForm, RegExp> = {
  initials: /^[\u1100-\u1112]+$/,
  hangul: /[가-힣\u1100-\u11ff]/,
  other: /[^ -\u024f가-힣\u1100-\u11ff]/,
  latin: /[ -\u024f]/,
  phonetic: /^[a-z\d]+$/i,
};

/** The form of the keys that can contain normalized `text`. */
export function selectKeyForm(text: string): KeyForm {
  return KEY_FORMS.find((form) => FORM_PATTERNS[form].test(text)) ?? 'latin';
}

export function capitalizeWord(word: string): string {
  return word.replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

/** Capitals stand in for spaces, so one key serves both matching, which ignores spaces, and ranking by word. */
function createKey(words: Words, form: KeyForm): string {
  const key = (form === 'phonetic' ? foldRomanization(words) : words).map(capitalizeWord).join('');
  return form === 'initials' ? key.normalize('NFD').replace(/[^\u1100-\u1112]/g, '') : key;
}

/** The distinct keys of those `names` that have this form. */
export function listKeys(names: readonly Words[], form: KeyForm): string[] {
  const keys = names.map((words) => createKey(words, form)).filter((key) => FORM_PATTERNS[form].test(key));
  return [...new Set(keys)];
}

/** Joins the keys of one place as `|SungnyemunGate|PuertaSungnyemun|~|Namdaemun|`. */
export function joinKeys(nameKeys: readonly string[], aliasKeys: readonly string[] = []): string {
  return `|${[...new Set([...nameKeys, '~', ...aliasKeys])].join('|')}|`;
}
