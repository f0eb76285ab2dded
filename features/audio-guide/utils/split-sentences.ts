import type { TextWithLanguage } from '@/core/i18n/languages';
import { MAX_UTTERANCE_LENGTH } from '@/services/speech/speech-service';

import { isSpeakable, maskBrackets, removeGlosses } from './brackets';
import { findSentenceBoundaries } from './sentence-boundaries';
import { getMatchEnd, listParagraphRanges, splitRange, type TextRange } from './text-ranges';

/** The unit of playback and highlighting: a range of the displayed text, and what the voice says for it. */
export type Sentence = TextRange & Readonly<{ spokenText: string }>;

const CLAUSE_END = /[,;:]\s|[，、；：]/g;
const WORD_END = /\s/g;
/** Keeps a surrogate pair whole, and a combining mark or masked bracket with the preceding character. */
const CHARACTER_END = /.(?![\p{M}_])/gu;
const MIN_CHUNK_LENGTH = MAX_UTTERANCE_LENGTH / 3;

function findChunkLength(text: string): number {
  const prefix = text.slice(0, MAX_UTTERANCE_LENGTH + 1);
  for (const pattern of [CLAUSE_END, WORD_END, CHARACTER_END]) {
    const length = [...prefix.matchAll(pattern)]
      .map(getMatchEnd)
      .filter((offset) => offset >= MIN_CHUNK_LENGTH && offset <= MAX_UTTERANCE_LENGTH)
      .at(-1);
    if (length !== undefined) return length;
  }
  return MAX_UTTERANCE_LENGTH;
}

/** Returns the offsets that divide `sentence` into chunks of at most `MAX_UTTERANCE_LENGTH`. */
function findChunkBoundaries(sentence: string): number[] {
  const text = maskBrackets(sentence);
  const offsets: number[] = [];
  let offset = 0;
  while (text.length - offset > MAX_UTTERANCE_LENGTH) {
    offset += findChunkLength(text.slice(offset));
    offsets.push(offset);
  }
  return offsets;
}

/** Splits `text` into utterances. No sentence crosses a paragraph, and those with nothing to say are omitted. */
export function splitSentences({ text, language }: TextWithLanguage): Sentence[] {
  const sliceText = ({ start, end }: TextRange): string => text.slice(start, end);
  return listParagraphRanges(text)
    .flatMap((range) => splitRange(text, range, findSentenceBoundaries(sliceText(range), language)))
    .flatMap((range) => splitRange(text, range, findChunkBoundaries(sliceText(range))))
    .map((range) => ({ ...range, spokenText: removeGlosses(sliceText(range), language) }))
    .filter(({ spokenText }) => isSpeakable(spokenText));
}
