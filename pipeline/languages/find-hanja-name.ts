import type { Replacements } from '@/pipeline/glossary/glossary';
import { normalizeName } from '@/pipeline/matching/name-key';
import type { ClassifiedRecord } from '@/pipeline/place-record';

/** 권23 is written 卷二十三, so volume numbers differ in length. */
const VOLUME_PATTERN = /권 ?제?\d.*|[卷券] ?第?[\d一二三四五六七八九十百].*/;

/** The least length of a treasure's Hanja name, as a share of its Korean name. */
const MIN_TREASURE_LENGTH_RATIO = 0.5;

function countSyllables(name: string): number {
  return normalizeName(name.replace(VOLUME_PATTERN, '')).length;
}

/**
 * One Hanja stands for one syllable, so a field of another length is a fragment, a former name or the name of
 * a group. Only the national list of movable treasures translates native words, such as 항아리 (jar) to 壺.
 */
function isWholeName(hanja: string, { name, nameKey, designation, placeType }: ClassifiedRecord): boolean {
  const syllableCount = countSyllables(hanja);
  if (placeType === 'artifact' && (designation === 'national-treasure' || designation === 'treasure'))
    return syllableCount >= countSyllables(name) * MIN_TREASURE_LENGTH_RATIO;
  return [name, nameKey].map(countSyllables).includes(syllableCount);
}

/**
 * Returns the name of `record` in Han characters, if its source gives all of it.
 * @param hanjaByWord The Han form of the words that the register leaves in Hangul.
 */
export function findHanjaName(record: ClassifiedRecord, hanjaByWord: Replacements): string | undefined {
  if (!record.hanja || !isWholeName(record.hanja, record)) return undefined;
  const hanjaName = record.hanja.replace(/[가-힣]+/g, (word) => hanjaByWord[word] ?? word);
  return /^\p{Script=Han}[\p{Script=Han}\d]*$/u.test(normalizeName(hanjaName)) ? hanjaName : undefined;
}
