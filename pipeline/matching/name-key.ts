import type { ParsedAddress } from '@/pipeline/fields/parse-address';
import type { Glossary } from '@/pipeline/glossary/glossary';

type Area = Pick<ParsedAddress, 'region' | 'district'>;

const MIN_KEY_LENGTH = 2;

/** Wordings that publishers use for the same thing. */
const SYNONYMS: readonly (readonly [RegExp, string])[] = [
  [/해변$/, '해수욕장'],
  [/지석묘/, '고인돌'],
  [/3층/, '삼층'],
  [/5층/, '오층'],
  [/7층/, '칠층'],
  [/대학교/, '대'],
  [/(?<=..)(?:선생|장군)(?=.)/, ''],
  [/(?<=..)의?묘[소역]?(?=$|및)/, '묘'],
  [/(?<=..)(?:고가|가옥)$/, '고택'],
  [/정려[각문]$/, '정려'],
  [/유적지$/, '유적'],
  [/(?<=..)(?:일원|(?:국민)?관광지|유원지|천연보호구역)$/, ''],
  [/(?<=미술관.{2,3})관$/, ''],
  [/문화제$/, '문화축제'],
  [/대?축[제전]$|페스티[벌발]$|festival$/, '축제'],
];

/** Keeps only the letters and digits of `name`, with `&` spelled as the particle 과. */
export function normalizeName(name: string): string {
  return name
    .replaceAll('&', '과')
    .replace(/[^\p{L}\p{N}]|ㆍ/gu, '')
    .normalize('NFKC')
    .toLowerCase();
}

/** Returns the district name as it appears inside place names: 경주 for 경주시, but 중구 unchanged. */
export function shortenDistrictName(koreanName: string): string {
  return koreanName.length > 2 ? koreanName.slice(0, -1) : koreanName;
}

/** Keeps a prefix that is the whole proper name, since 영도대교 and 부산대교 are different bridges. */
function removePrefix(name: string, prefixes: readonly string[], { terms }: Glossary): string {
  const prefix = prefixes.find(
    (candidate) => name.startsWith(candidate) && name.length - candidate.length >= MIN_KEY_LENGTH,
  );
  const remainder = name.slice(prefix?.length);
  return terms.has(remainder) ? name : remainder;
}

/** Returns a key under which 부산 감천문화마을 and 감천 문화마을, both in Busan, are equal. */
export function createNameKey(name: string, { region, district }: Area, glossary: Glossary): string {
  const regionPrefixes = glossary.regions.find(({ id }) => id === region)?.prefixes ?? [];
  const districtPrefixes = district ? [shortenDistrictName(district.koreanName)] : [];
  // 시 and 군 count as part of the prefix only before a space: 경주시민공원 is a park for citizens, 시민.
  const localName = normalizeName(
    name.replace(/^국립 ?(?=.{3})/, '').replace(`${district?.koreanName} `, districtPrefixes.join()),
  );

  const key = removePrefix(removePrefix(localName, regionPrefixes, glossary), districtPrefixes, glossary);
  return SYNONYMS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), key);
}

/** Whether the characters of `shortKey` all occur in `longKey`, in order. */
export function isSubsequence(shortKey: string, longKey: string): boolean {
  let matchedCount = 0;
  for (const character of longKey) {
    if (character === shortKey[matchedCount]) matchedCount++;
  }
  return matchedCount === shortKey.length;
}
