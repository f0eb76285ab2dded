import type { Era } from '@/core/catalog/place-attributes';

const ERA_BY_KEYWORD: Record<string, Era> = {
  선사: 'prehistoric',
  석기: 'prehistoric',
  청동기: 'prehistoric',
  철기: 'prehistoric',
  고조선: 'prehistoric',
  삼국: 'three-kingdoms',
  고구려: 'goguryeo',
  백제: 'baekje',
  통일신라: 'unified-silla',
  신라: 'silla',
  가야: 'gaya',
  고려: 'goryeo',
  조선: 'joseon',
  대한제국: 'korean-empire',
  일제: 'colonial-period',
  현대: 'modern',
};
const KEYWORD_PATTERN = new RegExp(Object.keys(ERA_BY_KEYWORD).join('|'));

/** Latest first. An earlier year does not tell which kingdom is meant. */
const ERA_START_YEARS: readonly (readonly [Era, number])[] = [
  ['modern', 1946],
  ['colonial-period', 1911],
  ['korean-empire', 1897],
  ['joseon', 1392],
  ['goryeo', 936],
  ['unified-silla', 676],
];

/** Reads a period field such as `조선 태조 4년(1395)`, `1910년` or `18세기`. The first era named wins. */
export function parseEra(period: string | undefined = ''): Era | undefined {
  const keyword = KEYWORD_PATTERN.exec(period.replaceAll(' ', ''))?.[0];
  if (keyword) return ERA_BY_KEYWORD[keyword];

  const century = /^(\d{1,2})세기/.exec(period)?.[1];
  if (century === '20') return undefined;
  const year = century
    ? Number(century) * 100 - 50
    : Number(/^\d{3,4}(?!\d|\s*여?\s*년\s*전)/.exec(period)?.[0]);
  return ERA_START_YEARS.find(([, startYear]) => year >= startYear)?.[0];
}
