import { foldRomanization } from './fold-romanization';
import { selectKeyForm, type KeyForm } from './search-keys';
import { splitWords } from './split-words';

/** Each is a column of the key tables. */
export type LabelAttribute = 'region' | 'district' | 'place_type';

/** A normalized name of a region, a district or a place type. */
export type SearchLabel = Readonly<{
  text: string;
  phoneticText: string | null;
  attribute: LabelAttribute;
  /** The value that the `attribute` column holds for the places with this label. */
  labelNumber: number;
}>;

/** A part of a query. A place matches it through a name, or through one of `labels`. */
export type SearchTerm = Readonly<{
  text: string;
  form: KeyForm;
  labels: readonly SearchLabel[];
  allowsTypo?: boolean;
}>;

const STOP_WORDS = new Set(
  splitWords('the of in at near and de del la el en da do em di ở tại の 的 ใน ที่ 근처'),
);

/** The particle after a label in 慶州の寺, 首尔的公园 and วัดในโซล. */
const LEADING_PARTICLE_PATTERN = /^(ノ|的|ใน)/;

/** A single character inside a word is too ambiguous to be a term: 산 ends both 남산 and 부산. */
const MIN_WORD_PART_LENGTH = 2;

function findLabels(text: string, labels: readonly SearchLabel[]): SearchLabel[] {
  const literalLabels = labels.filter((label) =>
    ['', 's', 'es'].some((plural) => label.text + plural === text),
  );
  if (literalLabels.length > 0) return literalLabels;
  const phoneticText = foldRomanization([text]).join('');
  return labels.filter((label) => label.phoneticText === phoneticText);
}

/** Joins the words of each label, such as "hot spring", preferring the longest. */
function joinLabelWords(words: readonly string[], labels: readonly SearchLabel[]): string[] {
  if (words.length === 0) return [];
  let wordCount = words.length;
  while (wordCount > 1 && findLabels(words.slice(0, wordCount).join(''), labels).length === 0) wordCount -= 1;
  return [words.slice(0, wordCount).join(''), ...joinLabelWords(words.slice(wordCount), labels)];
}

/** Separates the labels at either end of a word in a script without spaces: 首尔博物馆 is 首尔 and 博物馆. */
function splitCompound(word: string, labelTexts: readonly string[]): string[] {
  if (selectKeyForm(word) === 'latin' || labelTexts.includes(word)) return [word];

  const isTerm = (text: string): boolean => text.length >= MIN_WORD_PART_LENGTH || labelTexts.includes(text);
  for (const labelText of labelTexts.filter((text) => text.length >= MIN_WORD_PART_LENGTH)) {
    const suffix = word.slice(labelText.length).replace(LEADING_PARTICLE_PATTERN, '');
    const prefix = word.slice(0, -labelText.length);
    if (word.startsWith(labelText) && isTerm(suffix))
      return [labelText, ...splitCompound(suffix, labelTexts)];
    if (word.endsWith(labelText) && isTerm(prefix)) return [...splitCompound(prefix, labelTexts), labelText];
  }
  return [word];
}

/** Splits the words of a query into the terms that a place has to match, in any order. */
export function splitTerms(words: readonly string[], labels: readonly SearchLabel[]): SearchTerm[] {
  const labelTexts = labels.map(({ text }) => text).sort((a, b) => b.length - a.length);
  const texts = joinLabelWords(words, labels).flatMap((word) => splitCompound(word, labelTexts));
  // The last word may be the start of a longer one: "seoul de" on the way to Deoksugung.
  const significantTexts = texts.filter((text, index) => index === texts.length - 1 || !STOP_WORDS.has(text));
  return [...new Set(significantTexts)].map((text) => ({
    text,
    form: selectKeyForm(text),
    labels: findLabels(text, labels),
  }));
}
