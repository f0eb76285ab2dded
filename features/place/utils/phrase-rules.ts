import type { ParseKeys, TFunction } from 'i18next';

import type { Language } from '@/core/i18n/languages';

export type Translator = Readonly<{ t: TFunction; language: Language }>;

/** `pattern` is anchored at the start of Korean text without spaces. A function receives its capture groups. */
export type PhraseRule = readonly [
  pattern: RegExp,
  translation: ParseKeys | ((translator: Translator, ...groups: string[]) => string),
];

export type TranslatedFact = Readonly<{
  /** In the interface language. */
  lines: readonly string[];
  /** The part that no rule translates, in Korean as published. Empty when there is none. */
  untranslatedText: string;
}>;

type SegmentTranslator = (segment: string) => string[] | null;

const LEADING_SEPARATORS_PATTERN = /^[-,/+·:.※()[\]\n]+/;

/** Remarks that publishers put in any field. */
const REMARK_RULES: readonly PhraseRule[] = [
  [/^(?:자세한사항은)?전화문의(?:요망)?/, 'place.remark.call'],
  [/^(?:자세한(?:사항|내용)은)?(?:공식)?홈페이지참[조고]/, 'place.remark.website'],
  [/^(?:일부)?통제될수있으므로방문시전화문의요망/, 'place.remark.restricted'],
  [/^점포별로?상이함?/, 'place.remark.variesByShop'],
  [/^공연별로?상이함?/, 'place.remark.variesByPerformance'],
  [/^전시(?:별로?|마다)상이함?/, 'place.remark.variesByExhibition'],
  [/^프로그램별로?상이함?/, 'place.remark.variesByProgram'],
];

/** Translates phrases from the start of `text` until no rule matches. `remainder` is the unread text. */
export function readPhrases(
  translator: Translator,
  rules: readonly PhraseRule[],
  text: string,
): { phrases: string[]; remainder: string } {
  const input = text.replaceAll(' ', '').replace(LEADING_SEPARATORS_PATTERN, '');
  for (const [pattern, translation] of rules) {
    const match = pattern.exec(input);
    if (!match) continue;
    const phrase =
      typeof translation === 'string'
        ? translator.t(translation)
        : translation(translator, ...match.slice(1));
    const { phrases, remainder } = readPhrases(translator, rules, input.slice(match[0].length));
    return { phrases: [phrase, ...phrases], remainder };
  }
  return { phrases: [], remainder: input };
}

/** Returns null unless `rules` cover all of `text`, because one unknown word can reverse its meaning. */
export function translatePhrases(
  translator: Translator,
  rules: readonly PhraseRule[],
  text: string,
): string[] | null {
  const { phrases, remainder } = readPhrases(translator, rules, text);
  return remainder === '' ? phrases : null;
}

/** Stops at the first unclear segment, because it can be a heading that qualifies the segments after it. */
export function translateLeadingSegments(
  translator: Translator,
  segments: readonly string[],
  translateSegment: SegmentTranslator,
): TranslatedFact {
  const lines: string[] = [];
  for (const [index, segment] of segments.entries()) {
    const segmentLines = translateSegment(segment) ?? translatePhrases(translator, REMARK_RULES, segment);
    if (!segmentLines) return { lines, untranslatedText: segments.slice(index).join('').trim() };
    lines.push(...segmentLines);
  }
  return { lines, untranslatedText: '' };
}

/** Splits before each `※`, which introduces a remark. */
export function splitRemarks(text: string): string[] {
  return text.split(/(?=※)/);
}

/** Translates `text` line by line and remark by remark. */
export function translateLines(
  translator: Translator,
  rules: readonly PhraseRule[],
  text: string,
): TranslatedFact {
  return translateLeadingSegments(translator, text.split(/(?=\n)/).flatMap(splitRemarks), (segment) =>
    translatePhrases(translator, rules, segment),
  );
}

export function joinPhrases({ t }: Translator, phrases: readonly string[]): string {
  return phrases.join(t('place.listSeparator'));
}
