import type { Term } from '@/pipeline/glossary/glossary';

import { HANGUL_PATTERN } from './scripts';

/** A piece of a Korean name: a glossary term, or else a proper name, a number or Latin text. */
export type NameSegment = Readonly<{ text: string; term?: Term; startsWord: boolean }>;

export type TermLookup = (text: string) => Term | undefined;

type Segmentation = { cost: number; segments: NameSegment[] };

const TERM_COST = 1;

/** Breaks a tie in favour of the split that ends in a place term: 구리역 공원, not 구리 역공원. */
const FINAL_TERM_COST = 0.8;

/** High enough that 봉정사 is not read as 봉 and the term 정사. */
const STRAY_SYLLABLE_COST = 3.5;

/** A one-syllable term occurs by chance in many names, so it wins only between other terms. */
const ONE_SYLLABLE_TERM_COST = 2.5;

const PERSON_NAME_LENGTH = 3;

function getSegmentCost({ text, term }: NameSegment, nextSegment: NameSegment | undefined): number {
  if (!term)
    return text.length === 1 && !nextSegment?.term?.isRomanized ? STRAY_SYLLABLE_COST : text.length + 1;
  if (term.placeType && !nextSegment) return FINAL_TERM_COST;
  return text.length === 1 ? ONE_SYLLABLE_TERM_COST : TERM_COST;
}

/** Finds the split that leaves the fewest syllables outside glossary terms. */
function segmentWord(word: string, findTerm: TermLookup): NameSegment[] {
  const bestByStartIndex = new Map<number, Segmentation>([[word.length, { cost: 0, segments: [] }]]);
  for (let startIndex = word.length - 1; startIndex >= 0; startIndex--) {
    let best: Segmentation = { cost: Infinity, segments: [] };
    for (const [endIndex, rest] of bestByStartIndex) {
      const text = word.slice(startIndex, endIndex);
      const term = findTerm(text);
      const startsWord = startIndex === 0;
      const [nextSegment] = rest.segments;
      const isPartOfProperName = term?.isHomonym && nextSegment && (startsWord || !nextSegment.term);
      const segment = { text, term: isPartOfProperName ? undefined : term, startsWord };
      const cost = rest.cost + getSegmentCost(segment, nextSegment);
      if (cost <= best.cost) best = { cost, segments: [segment, ...rest.segments] };
    }
    bestByStartIndex.set(startIndex, best);
  }
  const segments = bestByStartIndex.get(0)?.segments ?? [];
  return segments.map((segment) => (segment.term?.isProperName ? { ...segment, term: undefined } : segment));
}

/** A homonym that starts a name is a proper name, and so is 김종길 in 김종길 가옥, although 길 is a walk. */
function isWholeProperName(
  word: string,
  wordIndex: number,
  nextWord: string | undefined,
  findTerm: TermLookup,
): boolean {
  if (!nextWord) return false;
  const term = findTerm(word);
  if (term) return wordIndex === 0 && term.isHomonym === true;
  return (
    word.length === PERSON_NAME_LENGTH && segmentWord(nextWord, findTerm)[0]?.term?.followsPerson === true
  );
}

/** 과 follows a final consonant and 와 a vowel; otherwise the syllable is part of the word. */
function separateConjunction(match: string, syllable: string, particle: string): string {
  const hasFinalConsonant = syllable.normalize('NFD').length === 3;
  return hasFinalConsonant === (particle === '과') ? `${syllable} 및` : match;
}

/** Splits a name into words, after setting off its particles and numerals, and each word into segments. */
export function segmentName(name: string, findTerm: TermLookup): NameSegment[] {
  const words = name
    .replace(/(?<=[가-힣])([가-힣])([과와])(?= )/g, separateConjunction)
    .replace(/및/g, ' 및 ')
    .replace(/(?<=[가-힣]{3})의 /g, ' ')
    .replace(/(\d+)층/g, ' $1-story ')
    .replace(/(\d+)년 ?명|(?<=[가-힣])(\d\d?)년/g, ' Year $1$2 ')
    .replace(/(?<=[가-힣])(\d+)리/g, ' $1-ri ')
    .replace(/(?<=[가-힣])(\d)동 /g, ' $1-dong ')
    .replace(/제?(\d+)호분/g, ' Tomb No. $1 ')
    .replace(/권 ?제(?=\d)/g, '권')
    .replace(/5일시?장/, '오일장')
    .replace(/제(\d)로 /, 'Route $1 ')
    .replace(/(?<=\d)[·ㆍ](?=\d)/g, '.')
    .replace(/(?:제 ?)?(\d+)호(?![가-힣])|(?<![가-힣])제(\d+)/g, ' No. $1$2 ')
    .match(/[가-힣]+|[^가-힣\s]+/g);
  return (words ?? []).flatMap((word, wordIndex, allWords) =>
    HANGUL_PATTERN.test(word) && !isWholeProperName(word, wordIndex, allWords[wordIndex + 1], findTerm)
      ? segmentWord(word, findTerm)
      : { text: word, startsWord: true },
  );
}
