/** Unicode orders syllables by initial consonant, then vowel, then final consonant. */
const FIRST_SYLLABLE_CODE = 0xac00;
const FIRST_INITIAL_CODE = 0x1100;
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';

/** The keystrokes of each final consonant. The first entry is a syllable without one. */
const FINALS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'.split(
    ',',
  );

const CLUSTERS = 'ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ';
const CLUSTER_KEYSTROKES = FINALS.filter((keystrokes) => keystrokes.length === 2);

/** How many of the vowels that follow in `VOWELS` start with this keystroke: ㅗ leads to ㅘ, ㅙ and ㅚ. */
const COMPOUND_VOWEL_COUNTS: Partial<Record<string, number>> = { ㅗ: 3, ㅜ: 3, ㅡ: 1 };

/** A keyboard joins the initials ㅂㄱㅅ into ㅂㄳ; this separates them again. */
export function splitConsonantClusters(text: string): string {
  return text.replace(/[ㄳ-ㅄ]/g, (letter) => CLUSTER_KEYSTROKES[CLUSTERS.indexOf(letter)] ?? letter);
}

function buildRange(firstCode: number, length: number): string {
  return `[${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + length - 1)}]`;
}

/** Replaces each lone initial consonant of normalized `text` with the GLOB range of its syllables. */
export function expandInitials(text: string): string {
  const syllableCount = VOWELS.length * FINALS.length;
  return text.replace(/[\u1100-\u1112]/g, (initial) =>
    buildRange(
      FIRST_SYLLABLE_CODE + (initial.charCodeAt(0) - FIRST_INITIAL_CODE) * syllableCount,
      syllableCount,
    ),
  );
}

/**
 * Returns GLOB patterns for `syllable` and for what further keystrokes can make of it: 구 can become 궁 or 권,
 * and 숙 can become 수 followed by 구.
 */
export function listSyllableCompletions(syllable: string): string[] {
  const code = syllable.charCodeAt(0);
  const syllableIndex = code - FIRST_SYLLABLE_CODE;
  const finalIndex = syllableIndex % FINALS.length;
  const final = FINALS[finalIndex];

  if (!final) {
    const vowel = VOWELS.charAt((syllableIndex / FINALS.length) % VOWELS.length);
    return [buildRange(code, (1 + (COMPOUND_VOWEL_COUNTS[vowel] ?? 0)) * FINALS.length)];
  }

  const replaceFinal = (keystrokes: string): string =>
    String.fromCharCode(code - finalIndex + FINALS.indexOf(keystrokes));
  const extensions = FINALS.filter((keystrokes) => keystrokes.startsWith(final)).map(replaceFinal);
  return [
    extensions.length === 1 ? syllable : `[${extensions.join('')}]`,
    replaceFinal(final.slice(0, -1)) + expandInitials(final.slice(-1).normalize('NFKC')),
  ];
}
