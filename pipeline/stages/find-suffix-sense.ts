import { maxBy } from 'es-toolkit';

import type { SuffixSense } from '@/pipeline/glossary/glossary';
import type { SourceRecord } from '@/pipeline/place-record';

const HANJA_SCORE = 100;
const PUBLISHER_CATEGORY_SCORE = 2.5;
const DEFAULT_SENSE_SCORE = 0.5;

/** Longer words that end in a suffix are phrases and loanwords, not Sino-Korean proper names. */
const MAX_PROPER_NAME_LENGTH = 6;
const TYPICAL_PROPER_NAME_LENGTH = 3;

function isDefaultSense(
  sense: SuffixSense,
  word: string,
  { categoryHint, typeHint, description }: SourceRecord,
): boolean {
  if (categoryHint === 'history') return sense.defaultFor.includes('heritage');
  // A description that has none of the keywords is evidence against the sense.
  return (
    sense.defaultFor.includes('other') &&
    !typeHint &&
    !description &&
    word.length === TYPICAL_PROPER_NAME_LENGTH
  );
}

function scoreSense(sense: SuffixSense, word: string, record: SourceRecord): number {
  const lastHanja = record.name.endsWith(word) && record.hanja?.at(-1);
  return (
    sense.keywords.filter((keyword) => record.description?.includes(keyword)).length +
    (lastHanja && sense.hanja.includes(lastHanja) ? HANJA_SCORE : 0) +
    (sense.placeType === record.typeHint && record.typeHint !== 'historic-site'
      ? PUBLISHER_CATEGORY_SCORE
      : 0) +
    (isDefaultSense(sense, word, record) ? DEFAULT_SENSE_SCORE : 0)
  );
}

/** Decides what the last syllable of the proper name `word` means, from what else `record` says. */
export function findSuffixSense(
  word: string,
  record: SourceRecord,
  senses: readonly SuffixSense[],
): SuffixSense | undefined {
  if (word.length > MAX_PROPER_NAME_LENGTH) return undefined;
  const candidates = senses.filter(({ suffixes }) => suffixes.includes(word.slice(-1)));
  const bestSense = maxBy(candidates, (sense) => scoreSense(sense, word, record));
  return bestSense && scoreSense(bestSense, word, record) > 0 ? bestSense : undefined;
}
