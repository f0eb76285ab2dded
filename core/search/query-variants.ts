import { foldRomanization } from './fold-romanization';
import { selectKeyForm } from './search-keys';
import { splitTerms, type SearchLabel, type SearchTerm } from './split-terms';

/** Shorter text folds to the start of too many unrelated names. */
const MIN_PHONETIC_LENGTH = 4;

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
  const foldedTerms = terms.map(foldTerm);
  if (phrase.text.length < MIN_PHONETIC_LENGTH || foldedTerms.every(({ form }) => form !== 'phonetic'))
    return null;
  return { phrase: foldTerm(phrase), terms: foldedTerms };
}

/** Drops the place types, which the user may have guessed wrongly. Returns null unless part of a name remains. */
export function createUntypedVariant({ terms }: QueryVariant): QueryVariant | null {
  const otherTerms = terms.filter(({ labels }) =>
    labels.every(({ attribute }) => attribute !== 'place_type'),
  );
  if (otherTerms.length === terms.length || otherTerms.every(({ labels }) => labels.length > 0)) return null;
  return { phrase: createPhrase(otherTerms.map(({ text }) => text)), terms: otherTerms };
}
