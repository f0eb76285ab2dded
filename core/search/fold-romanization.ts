/** Applied in order. Each removes a distinction on which the romanization systems of Korean disagree. */
const FOLDING_RULES: readonly (readonly [RegExp, string])[] = [
  [/ch/g, 'j'],
  [/sh/g, 's'],
  [/k/g, 'g'],
  [/t/g, 'd'],
  [/p/g, 'b'],
  [/ngr/g, 'ngn'],
  [/n?[lr]/g, 'l'],
  [/ee/g, 'i'],
  [/e?[ou]/g, 'u'],
  [/([a-z])\1+/g, '$1'],
];

function foldWord(word: string): string {
  return FOLDING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

/**
 * Gives Revised Romanization, McCune-Reischauer and informal spellings one form: gyeongbokgung, kyongbokkung
 * and kyungbok goong are equal once the folded words are joined.
 */
export function foldRomanization(words: readonly string[]): string[] {
  const foldedText = words.map(foldWord).join(' ');
  return foldedText.replace(/([a-z])(?= \1)/g, '').split(' ');
}
