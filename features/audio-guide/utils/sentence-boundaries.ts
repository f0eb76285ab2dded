import type { Language } from '@/core/i18n/languages';

import { maskBrackets } from './brackets';
import { getMatchEnd } from './text-ranges';

/** Needs a following space, which excludes decimals and host names. */
const SPACED_TERMINATOR = /[.!?…]+["'”’»]*(?=\s)/;
const CJK_TERMINATOR = /[。！？]+[」』”’]*/;
/** Korean sources often omit the space after a sentence-final ending. */
const UNSPACED_KOREAN_TERMINATOR = /[다요]\.(?=[가-힣\d])/;
const TERMINATOR = new RegExp(
  [SPACED_TERMINATOR, CJK_TERMINATOR, UNSPACED_KOREAN_TERMINATOR].map(({ source }) => source).join('|'),
  'g',
);

/** Abbreviations that usually precede a capitalized word or a number. */
const ABBREVIATIONS = new Set(
  Object.values({
    en: 'approx ave ca dr fr ft gen jr mr mrs ms mt no nos prof rev st ven vol vols vs',
    enMonths: 'jan feb apr aug sep sept oct nov dec',
    esAndPt: 'aprox av avda dra gral núm nº pág séc sr sra sta sto',
    vi: 'gs tp ts tt',
    id: 'gn jl kab kec thn',
  }).flatMap((words) => words.split(' ')),
);

/** `J`, `U.S`, `d.C`. A lowercase letter is more often a unit, as in `6.5 m.` */
const INITIALS = /^([A-Z]|([A-Za-z]\.)+[A-Za-z])$/;
const LAST_WORD = /[^\s"“‘«(]*$/;
const LIST_NUMBER = /(^|\D[.:。]\s*)\d{1,2}$/;
const LOWERCASE_START = /^\p{Ll}/u;
/** The number of characters examined on each side of a terminator. */
const CONTEXT_LENGTH = 12;

/** A space between Thai words, except before a repetition mark or an abbreviation such as `ค.ศ.` */
const THAI_SPACE = /\p{Script=Thai}\s+(?=[ก-ฮเ-ไ])(?!\S{1,3}\.)/gu;
/** Thai also puts spaces around names and list items, which are too short to speak separately. */
const MIN_THAI_SENTENCE_LENGTH = 40;

function isNonFinalPeriod(precedingText: string, followingText: string, language: Language): boolean {
  const word = LAST_WORD.exec(precedingText)?.[0] ?? '';
  const precedesNumber = /^\d/.test(followingText);
  if (/^\d+$/.test(word)) {
    // Korean writes dates as `1962. 12. 20.`
    return LIST_NUMBER.test(precedingText) || precedesNumber || language === 'ko';
  }
  // `c. 1400`, `r. 1418`, `s. XIV`, `d. C.`
  if (/^[a-z]$/.test(word)) return precedesNumber || /^[IVXC]+\b/.test(followingText);
  return INITIALS.test(word) || ABBREVIATIONS.has(word.toLowerCase());
}

function isSentenceEnd(text: string, match: RegExpExecArray, language: Language): boolean {
  const precedingText = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const followingText = text.slice(getMatchEnd(match), getMatchEnd(match) + CONTEXT_LENGTH).trimStart();
  // A Japanese quotation continues with the particle と.
  if (CJK_TERMINATOR.test(match[0])) return !(match[0].endsWith('」') && followingText.startsWith('と'));
  if (LOWERCASE_START.test(followingText)) return false;
  return match[0] !== '.' || !isNonFinalPeriod(precedingText, followingText, language);
}

/** Thai ends a sentence with a space, and uses the period only in abbreviations. */
function findThaiBoundaries(text: string): number[] {
  const offsets: number[] = [];
  for (const match of text.matchAll(THAI_SPACE)) {
    const offset = getMatchEnd(match);
    const shorterPartLength = Math.min(offset - (offsets.at(-1) ?? 0), text.length - offset);
    if (shorterPartLength >= MIN_THAI_SENTENCE_LENGTH) offsets.push(offset);
  }
  return offsets;
}

/** Returns the offsets in `paragraph` at which a sentence ends. */
export function findSentenceBoundaries(paragraph: string, language: Language): number[] {
  const text = maskBrackets(paragraph);
  if (language === 'th') return findThaiBoundaries(text);
  return [...text.matchAll(TERMINATOR)]
    .filter((match) => isSentenceEnd(text, match, language))
    .map(getMatchEnd);
}
