import { memoize, upperFirst } from 'es-toolkit';
import { romanize } from 'koroman';

import type { ParsedAddress } from '@/pipeline/fields/parse-address';
import type { District } from '@/pipeline/glossary/glossary';

/** In nouns, Revised Romanization keeps the h after ㄱ, ㄷ and ㅂ (Bukhansan), which koroman drops. */
const ASPIRATION_BOUNDARY_PATTERN = /(?<=[\u11a8\u11ae\u11b8\u11ba])(?=\u1112)/;

/** Before y, koroman inserts the n of native compounds, which Sino-Korean names such as Baegyangsa lack. */
const FINAL_BEFORE_Y_PATTERN =
  /([\u11a8\u11ab\u11af\u11b7\u11b8])\u110b(?=[\u1163\u1167\u1168\u116d\u1172])/g;
const INITIAL_BY_FINAL: Record<string, string> = {
  '\u11a8': '\u1100',
  '\u11ab': '\u1102',
  '\u11af': '\u1105',
  '\u11b7': '\u1106',
  '\u11b8': '\u1107',
};

const LOCALITY_PATTERN = /^(.*?)([\d.·]*)(번길|대로|[시군구읍면동리가로길])$/;

/** Memoized, because the same towns and roads recur in thousands of addresses. */
export const romanizeWord = memoize((word: string): string => {
  const parts = word
    .normalize('NFD')
    .replace(FINAL_BEFORE_Y_PATTERN, (match, final: string) => INITIAL_BY_FINAL[final] ?? match)
    .split(ASPIRATION_BOUNDARY_PATTERN);
  return upperFirst(parts.map((part) => romanize(part.normalize('NFC'))).join(''));
});

/** Hyphenates the unit of a town or a road: 하송리 is "Hasong-ri" and 북촌로12길 "Bukchon-ro 12-gil". */
export function romanizeLocality(locality: string): string {
  const [, mainRoad, sideRoad] = /^(.+로)(\d.*길)$/.exec(locality) ?? [];
  if (mainRoad && sideRoad) return `${romanizeLocality(mainRoad)} ${romanizeLocality(sideRoad)}`;

  const [, stem = '', number = '', unit] = LOCALITY_PATTERN.exec(locality) ?? [];
  if (!unit || !(stem || number) || locality.endsWith('거리')) return romanizeWord(locality);
  const latinStem = number && unit === '가' ? romanizeLocality(stem) : romanizeWord(stem);
  const latinUnit = unit === '번길' ? 'beon-gil' : `-${romanize(unit, { usePronunciationRules: false })}`;
  return `${latinStem} ${number}`.trim() + latinUnit;
}

function romanizeDistrict({ koreanName, latinName }: District): string {
  return koreanName.endsWith('구') ? latinName : `${latinName}-${romanize(koreanName.slice(-1))}`;
}

/** Writes an address from its smallest unit to its largest, as Korea Post does. */
export function romanizeAddress(address: ParsedAddress, regionName: string): string {
  const [smallestLocality, ...largerLocalities] = address.localities.map(romanizeLocality).reverse();
  const street =
    smallestLocality && [address.number?.replace('산', 'San '), smallestLocality].filter(Boolean).join(' ');
  const district = address.district?.region === 'sejong' ? undefined : address.district;
  return [street, ...largerLocalities, district && romanizeDistrict(district), regionName]
    .filter(Boolean)
    .join(', ');
}
