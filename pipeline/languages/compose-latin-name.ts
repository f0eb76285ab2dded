import { upperFirst } from 'es-toolkit';

import type { Replacements } from '@/pipeline/glossary/glossary';

import { romanizeWord } from './romanize';
import { HANGUL_PATTERN } from './scripts';
import type { NameSegment } from './segment-name';

/** An optional pen name or title, a surname, and a given name that does not end like a house, a title or a town. */
const PERSON_NAME_PATTERN = /^(.{2,3})?(.)(.)([^당헌공리동군산댁씨파촌골사왕])$/;

/** The last word of a chain's name is often a district and 점, "branch". */
const BRANCH_NAME_PATTERN = /^(?:..+)?점$/;

/** The registers run a temple or a village and the next name together: 송광사벽암당. */
const RUN_TOGETHER_PATTERN = /(?<=^..[사암리동])(?=..)/;

function romanizeProperName(text: string): string {
  return text.split(RUN_TOGETHER_PATTERN).map(romanizeWord).join(' ');
}

function romanizePersonName(text: string, surnames: Replacements): string | undefined {
  const [, title = '', surname = '', ...givenSyllables] = PERSON_NAME_PATTERN.exec(text) ?? [];
  if (!surnames[surname]) return undefined;
  const givenName = upperFirst(givenSyllables.map(romanizeWord).join('-').toLowerCase());
  return `${romanizeWord(title)} ${surnames[surname]} ${givenName}`;
}

function translateSegment(
  { text, term }: NameSegment,
  nextSegment: NameSegment | undefined,
  surnames: Replacements,
): string {
  if (term) return term.english;
  if (!HANGUL_PATTERN.test(text))
    return text
      .replace(/[·ㆍ‧․・･]/g, ',')
      .replace(/[∼～~]/g, '-')
      .normalize('NFKC')
      .replace(/[^\p{Script=Latin}\d.,:!?&+/#%~-]/gu, ' ');
  if (nextSegment?.term?.isRomanized && !nextSegment.startsWord) return romanizeWord(text + nextSegment.text);
  if (!nextSegment && BRANCH_NAME_PATTERN.test(text)) return `${romanizeWord(text.slice(0, -1))} Branch`;
  return (nextSegment?.term?.followsPerson && romanizePersonName(text, surnames)) || romanizeProperName(text);
}

function isProperName(segment: NameSegment | undefined): boolean {
  return segment !== undefined && !segment.term && HANGUL_PATTERN.test(segment.text);
}

/** Romanizes the proper names among `segments` and translates the glossary terms. Only titles change position. */
export function composeLatinName(segments: readonly NameSegment[], surnames: Replacements): string {
  const words: string[] = [];
  for (const [index, segment] of segments.entries()) {
    const word = translateSegment(segment, segments[index + 1], surnames);
    const precedesName = segment.term?.isTitle && isProperName(segments[index - 1]);
    words.splice(precedesName ? -1 : words.length, 0, word);
  }
  const latinName = words
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.:!?])/g, '')
    .replace(/\b([A-Z][a-z]+) \1\b/, '$1');
  return upperFirst(latinName.trim());
}
