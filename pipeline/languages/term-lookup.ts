import type { Glossary } from '@/pipeline/glossary/glossary';
import { shortenDistrictName } from '@/pipeline/matching/name-key';
import type { LocatedRecord } from '@/pipeline/place-record';

import { romanizeLocality, romanizeWord } from './romanize';
import type { TermLookup } from './segment-name';

const LOCALITY_PATTERN = /[가-힣]{2,}[읍면동리](?![가-힣\d])/g;

/** The heritage registers put the village between the city and the name: 봉강 지곡리 고인돌군. */
const VILLAGE_IN_NAME_PATTERN = /(?<=^| )[가-힣]{2}리(?= )/g;

/** Lakes, ports and stations take the name of their district: 장성호, 포항역. */
const NAMESAKE_SUFFIXES = ['호', '항', '역'];

/** Adds the record's own region, district and villages to the glossary, since names often run them together. */
export function createTermLookup(
  { name, region, district, address, designation }: LocatedRecord,
  glossary: Glossary,
): TermLookup {
  const localities: string[] = [
    ...(address.match(LOCALITY_PATTERN) ?? []),
    ...((designation && name.match(VILLAGE_IN_NAME_PATTERN)) ?? []),
  ];
  const districtName = district && shortenDistrictName(district.koreanName);
  const areaNames = [
    glossary.regions.find(({ id }) => id === region)?.prefixes[0],
    districtName,
    ...(districtName && !designation ? NAMESAKE_SUFFIXES.map((suffix) => districtName + suffix) : []),
    ...localities.filter((locality) => /[읍면]$/.test(locality)).map((town) => town.slice(0, -1)),
  ];

  return (text) => {
    if (localities.includes(text)) return { english: romanizeLocality(text) };
    if (text === district?.koreanName) return { english: district.latinName };
    if (text === districtName) return { english: romanizeWord(text) };
    // 의 is the possessive particle.
    const term = glossary.terms.get(text) ?? glossary.terms.get(text.replace(/(?<=..)의$/, ''));
    return term ?? (areaNames.includes(text) ? { english: romanizeWord(text) } : undefined);
  };
}
