const SOFT_HYPHEN = '\u00AD';
const MIN_FRAGMENT_LENGTH = 3;

/** The lookarounds exclude camel case and the parts of a URL or an e-mail address. */
const WORD = /(?<![\wÀ-ÿ./@])[A-ZÀ-Þ]?[a-zà-ÿ]+(?![\wÀ-ÿ]|[./@]\w)/g;

const VOWEL = '[aeiouyáéíóúâêôãõ]';
/** The lookaheads keep a digraph whole. */
const CODA = '(?:ng|ght|ck|n(?![gh])|l(?![hl])|r(?!r)|c(?![hk])|[gpst](?!h)|[bdfkmwx])';
const ONSET = '(?:[cpst]h|[bcfgp][lr]|[dt]r|[bcçdfghjklmnpqrstvz])[wy]?';
const SILENT_SUFFIX = 'e[ds]?$';

/**
 * Matches up to a syllable boundary: Gyeong-bok-gung, con-fi-gu-ra-ción. Most long words are romanised Korean,
 * which the hyphenation dictionaries of the interface languages split inside a syllable.
 */
const SYLLABLE_END = new RegExp(`${VOWEL}${CODA}*?(?=${ONSET}(?!${SILENT_SUFFIX})${VOWEL})`, 'gi');

function hyphenateWord(word: string): string {
  return word.replace(SYLLABLE_END, (match, index: number) => {
    const prefixLength = index + match.length;
    const canBreak = Math.min(prefixLength, word.length - prefixLength) >= MIN_FRAGMENT_LENGTH;
    return canBreak ? match + SOFT_HYPHEN : match;
  });
}

/** Marks where the Latin-script words of `text` that have at least `minWordLength` letters may break. */
export function insertSoftHyphens(text: string, minWordLength: number): string {
  return text.replace(WORD, (word) => (word.length >= minWordLength ? hyphenateWord(word) : word));
}
