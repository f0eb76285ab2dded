import { foldRomanization } from './fold-romanization';
import { selectKeyForm } from './search-keys';
import { splitTerms, type SearchLabel, type SearchTerm } from './split-terms';

/** Shorter text folds to the start of too many unrelated names. */
const MIN_PHONETIC_LENGTH = 4;

/** Text long enough to stay distinctive with one character changed, and short enough for few patterns. */
const TYPO_TOLERANT_PATTERN = /^([a-z]{6,30}|[가-힣\u3400-\u9fff]{4,30})$/;

/** One interpretation of a query. A place matches it through `phrase`, the whole query, or through all `terms`. */
export type QueryVariant = Readonly<{ phrase: SearchTerm; terms: readonly SearchTerm[] }>;

function createPhrase(words: readonly string[]): SearchTerm {
  const text = words.join('');
  return { text, form: selectKeyForm(text), labels: [] };
}

export function createLiteralVariant(words: readonly string[], labels: readonly SearchLabel[]): QueryVariant {
  return { phrase: createPhrase(words), terms: splitTerms(words, labels) };
}

function foldTerm(term: SearchTerm): SearchTerm {
  if (term.form !== 'latin' || term.labels.length > 0) return term;
  return { ...term, text: foldRomanization([term.text]).join(''), form: 'phonetic' };
}

/** Interprets the query as another romanization. Returns null when no term can be one. */
export function createPhoneticVariant({ phrase, terms }: QueryVariant): QueryVariant | null {
  const variant = { phrase: foldTerm(phrase), terms: terms.map(foldTerm) };
  const hasPhoneticTerm = variant.terms.some(({ form }) => form === 'phonetic');
  return hasPhoneticTerm && variant.phrase.text.length >= MIN_PHONETIC_LENGTH ? variant : null;
}

/** Drops the place types, which the user may have guessed wrongly. Returns null unless part of a name remains. */
export function createUntypedVariant({ terms }: QueryVariant): QueryVariant | null {
  const otherTerms = terms.filter(({ labels }) =>
    labels.every(({ attribute }) => attribute !== 'place_type'),
  );
  if (otherTerms.length === terms.length || otherTerms.every(({ labels }) => labels.length > 0)) return null;
  return { phrase: createPhrase(otherTerms.map(({ text }) => text)), terms: otherTerms };
}

function allowTypo(term: SearchTerm): SearchTerm {
  return { ...term, allowsTypo: term.labels.length === 0 && TYPO_TOLERANT_PATTERN.test(term.text) };
}

/** Allows one mistake in each long term. Returns null when the query has no such term. */
export function createTypoVariant({ phrase, terms }: QueryVariant): QueryVariant | null {
  const variant = { phrase, terms: terms.map(allowTypo) };
  return variant.terms.some(({ allowsTypo }) => allowsTypo) ? variant : null;
}
