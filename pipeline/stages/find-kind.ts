import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Kinds, Replacements } from '@/pipeline/glossary/glossary';
import { HANGUL_PATTERN } from '@/pipeline/languages/scripts';
import type { NameSegment } from '@/pipeline/languages/segment-name';

/** The forms of "is a" and "as a" that follow the noun of a definition. */
const COPULA_SOURCE = '(?:이?다|입니다|이며|이자|으?로서?)(?![가-힣])';

/** Later sentences define other things, such as the rock beside a pavilion. */
const DEFINITION_SENTENCE_COUNT = 2;

type NamedThing = Readonly<{ segments: readonly NameSegment[]; placeType: PlaceType; description?: string }>;

function findDefinedKind(description: string, kindsByNoun: Replacements): string | undefined {
  const definitionPattern = new RegExp(`(${Object.keys(kindsByNoun).join('|')})${COPULA_SOURCE}`);
  const opening = description.split(/(?<=다\.)/, DEFINITION_SENTENCE_COUNT).join('');
  const [, noun = ''] = definitionPattern.exec(opening) ?? [];
  return kindsByNoun[noun];
}

/** Returns the English for what a thing is, unless a term among its `segments` already says so. */
export function findKind(
  { segments, placeType, description = '' }: NamedThing,
  kinds: Kinds,
): string | undefined {
  const lastWord = segments.findLast(({ text }) => HANGUL_PATTERN.test(text));
  if (lastWord?.term || segments.some(({ term }) => term?.placeType === placeType)) return undefined;
  const kindByEnding = kinds.endings[placeType]?.[lastWord?.text.at(-1) ?? ''];
  if (placeType === 'festival') return kindByEnding;

  const definedKind = findDefinedKind(
    description,
    placeType === 'artifact' ? kinds.objectNouns : kinds.siteNouns,
  );
  return definedKind ?? kindByEnding ?? kinds.placeTypes[placeType];
}
