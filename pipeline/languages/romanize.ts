import { upperFirst } from 'es-toolkit';
import { romanize } from 'koroman';

import type { ParsedAddress } from '@/pipeline/fields/parse-address';
import type { District } from '@/pipeline/glossary/glossary';

import type { NameSegment } from './segment-name';

/** In nouns, Revised Romanization keeps the h after ㄱ, ㄷ and ㅂ (Bukhansan), which koroman drops. */
const ASPIRATION_BOUNDARY_PATTERN = /(?<=[\u11a8\u11ae\u11b8\u11ba])(?=\u1112)/;
const LOCALITY_PATTERN = /^(.*?)([\d.·]*)(번길|대로|[시군구읍면동리가로길])$/;

export function romanizeWord(word: string): string {
  const parts = word.normalize('NFD').split(ASPIRATION_BOUNDARY_PATTERN);
  return upperFirst(parts.map((part) => romanize(part.normalize('NFC'))).join(''));
}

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

function isProperName(segment: NameSegment | undefined): segment is NameSegment {
  return segment !== undefined && !segment.term && /[가-힣]/.test(segment.text);
}

function isAttached(segment: NameSegment | undefined): segment is NameSegment {
  return segment?.term?.isRomanized === true && !segment.startsWord;
}

function translateSegment(segment: NameSegment, index: number, segments: readonly NameSegment[]): string {
  const { text, term } = segment;
  if (term) return term.english;
  if (!isProperName(segment)) return text;
  const nextSegment = segments[index + 1];
  return romanizeWord(isAttached(nextSegment) ? text + nextSegment.text : text);
}

/** Romanizes the proper names, translates the glossary terms and appends `genericName`, such as "Temple". */
export function composeLatinName(segments: readonly NameSegment[], genericName: string = ''): string {
  const latinName = [...segments.map(translateSegment), genericName]
    .join(' ')
    .replace(/(?<=\d)[·ㆍ‧․・](?=\d)/g, '.')
    .replace(/[·ㆍ‧․・]/g, ',')
    .normalize('NFKC')
    .replace(/[^\p{Script=Latin}\d\s.,:!?&+/#%~-]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,:!?])/g, '')
    .replace(/\b([A-Z][a-z]+) \1$/, '$1');
  return upperFirst(latinName.trim());
}
