import { upperFirst } from 'es-toolkit';

import type { Replacements } from '@/pipeline/glossary/glossary';

import { romanizeWord } from './romanize';
import { HANGUL_PATTERN } from './scripts';
import type { NameSegment } from './segment-name';

/** An optional pen name or title, a surname, and a given name that does not end like a house, a title or a town. */
const PERSON_NAME_PATTERN = /^(.{2,3})?(.)(.)([^당헌공리동군산댁씨파촌골사왕])$/;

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
  return (nextSegment?.term?.followsPerson && romanizePersonName(text, surnames)) || romanizeWord(text);
}

/** Romanizes the proper names among `segments` and translates the glossary terms, in the Korean word order. */
export function composeLatinName(segments: readonly NameSegment[], surnames: Replacements): string {
  const latinName = segments
    .map((segment, index) => translateSegment(segment, segments[index + 1], surnames))
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.:!?])/g, '')
    .replace(/\b([A-Z][a-z]+) \1\b/, '$1');
  return upperFirst(latinName.trim());
}
