import type { Term } from '@/pipeline/glossary/glossary';

/** A piece of a Korean name: a glossary term, or else a proper name, a number or Latin text. */
export type NameSegment = Readonly<{ text: string; term?: Term; startsWord: boolean }>;

export type TermLookup = (text: string) => Term | undefined;

type Segmentation = { cost: number; segments: NameSegment[] };

const TERM_COST = 1;

/** Exceeds the cost of two more syllables less one term, so 봉정사 is not read as 봉 and the term 정사. */
const STRAY_SYLLABLE_COST = 3.5;

function getProperNameCost(text: string, nextSegment: NameSegment | undefined): number {
  return text.length === 1 && !nextSegment?.term?.isRomanized ? STRAY_SYLLABLE_COST : text.length + 1;
}

/** A one-syllable term occurs by chance in many names: it counts as a whole word, or as a final place term. */
function findTermAt(
  word: string,
  startIndex: number,
  endIndex: number,
  findTerm: TermLookup,
): Term | undefined {
  const term = findTerm(word.slice(startIndex, endIndex));
  if (endIndex - startIndex > 1 || word.length === 1) return term;
  return endIndex === word.length && term?.placeType ? term : undefined;
}

/** Finds the split that leaves the fewest syllables outside glossary terms. */
function segmentWord(word: string, findTerm: TermLookup): NameSegment[] {
  const bestByStartIndex = new Map<number, Segmentation>([[word.length, { cost: 0, segments: [] }]]);
  for (let startIndex = word.length - 1; startIndex >= 0; startIndex--) {
    let best: Segmentation = { cost: Infinity, segments: [] };
    for (const [endIndex, rest] of bestByStartIndex) {
      const text = word.slice(startIndex, endIndex);
      const term = findTermAt(word, startIndex, endIndex, findTerm);
      const cost = rest.cost + (term ? TERM_COST : getProperNameCost(text, rest.segments[0]));
      if (cost <= best.cost)
        best = { cost, segments: [{ text, term, startsWord: startIndex === 0 }, ...rest.segments] };
    }
    bestByStartIndex.set(startIndex, best);
  }
  return bestByStartIndex.get(0)?.segments ?? [];
}

/** 과 follows a final consonant and 와 a vowel; otherwise the syllable is part of the word. */
function separateConjunction(match: string, syllable: string, particle: string): string {
  const hasFinalConsonant = syllable.normalize('NFD').length === 3;
  return hasFinalConsonant === (particle === '과') ? `${syllable} 및` : match;
}

export function segmentName(name: string, findTerm: TermLookup): NameSegment[] {
  const words = name
    .replace(/(?<=[가-힣])([가-힣])([과와])(?= )/g, separateConjunction)
    .replace(/및/g, ' 및 ')
    .replace(/(?:제 ?)?(\d+)호(?![가-힣])|(?<![가-힣])제(\d+)/g, ' No. $1$2 ')
    .match(/[가-힣]+|[^가-힣\s]+/g);
  return (words ?? []).flatMap((word) =>
    /[가-힣]/.test(word) ? segmentWord(word, findTerm) : { text: word, startsWord: true },
  );
}
