import { expandInitials, listSyllableCompletions } from './hangul-patterns';
import { capitalizeWord, selectKeyForm } from './search-keys';

/** How many characters of a name may stand where the query has a wrong one. */
const REPLACEMENT_LENGTHS = [0, 1, 2, 3];

function ignoreCase(text: string): string {
  return text.replace(/[a-z]/g, (letter) => `[${letter}${letter.toUpperCase()}]`);
}

/** GLOB pattern for normalized `text` that starts a word of a key. Such text holds no GLOB operator. */
export function buildKeyPattern(text: string): string {
  return selectKeyForm(text) === 'initials' ? text : expandInitials(ignoreCase(capitalizeWord(text)));
}

/** Like `buildKeyPattern`, but a last Hangul syllable may be incomplete. */
export function listPrefixPatterns(text: string): string[] {
  if (!/[가-힣]$/.test(text)) return [buildKeyPattern(text)];
  const stemPattern = buildKeyPattern(text).slice(0, -1);
  return listSyllableCompletions(text.slice(-1)).map((completion) => stemPattern + completion);
}

/** Like `buildKeyPattern`, for `text` with one character wrong or extra, or up to two missing, after the first. */
export function listTypoPatterns(text: string): string[] {
  const patterns: string[] = [];
  for (let index = 1; index < text.length; index += 1) {
    const start = buildKeyPattern(text.slice(0, index));
    const end = ignoreCase(text.slice(index + 1));
    patterns.push(...REPLACEMENT_LENGTHS.map((length) => start + '[^|]'.repeat(length) + end));
  }
  return patterns;
}
