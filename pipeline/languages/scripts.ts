import type { Language } from '@/core/i18n/languages';

export const HANGUL_PATTERN = /[가-힣]/;

const SCRIPT_PATTERNS = {
  Hangul: /[가-힣]/g,
  Han: /\p{Script=Han}/gu,
  Kana: /[ぁ-ゖァ-ヺ]/g,
  Thai: /\p{Script=Thai}/gu,
  Latin: /\p{Script=Latin}+/gu,
};

type Script = keyof typeof SCRIPT_PATTERNS;

const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

/** The first script of a language is the one that each of its sentences contains. */
const LANGUAGE_SCRIPTS: Record<Language, readonly [Script, ...Script[]]> = {
  ko: ['Hangul', 'Han'],
  en: ['Latin'],
  ja: ['Kana', 'Han'],
  'zh-Hans': ['Han'],
  'zh-Hant': ['Han'],
  es: ['Latin'],
  pt: ['Latin'],
  vi: ['Latin'],
  th: ['Thai'],
  id: ['Latin'],
};

const PROSE_SAMPLE_LENGTH = 300;

/** Counts Latin words, and characters of the other scripts. */
function countUnits(text: string, script: Script): number {
  return text.match(SCRIPT_PATTERNS[script])?.length ?? 0;
}

/** Returns a script in `text` that `language` does not use. Every language may quote Latin letters. */
export function findForeignScript(text: string, language: Language): Script | undefined {
  return SCRIPTS.find(
    (script) =>
      script !== 'Latin' && !LANGUAGE_SCRIPTS[language].includes(script) && countUnits(text, script) > 0,
  );
}

/** Whether most of the opening of `prose` is in the scripts of `language`. */
export function isWrittenIn(prose: string, language: Language): boolean {
  const sample = prose.slice(0, PROSE_SAMPLE_LENGTH);
  const ownScripts = LANGUAGE_SCRIPTS[language];
  const balance = SCRIPTS.reduce(
    (total, script) => total + countUnits(sample, script) * (ownScripts.includes(script) ? 1 : -1),
    0,
  );
  return balance > 0 && countUnits(sample, ownScripts[0]) > 0;
}
