import type { Region } from '@/core/geo/regions';
import type { District, Glossary } from '@/pipeline/glossary/glossary';

export type ParsedAddress = {
  region?: Region;
  district?: District;
  /** The wards, towns, villages and road below the district, largest first. */
  localities: string[];
  /** The building or lot number. */
  number?: string;
};

const LOCALITY_PATTERN = /^[가-힣\d][가-힣\d.·]*[구읍면동리가로길]$/;
const NUMBER_PATTERN = /^산?\d+(?:-\d+)?(?=$|번지|[일외,-])/;

function splitAddress(address: string): string[] {
  return address
    .replace(/\(.*?\)/g, ' ')
    .replace(/(?<=로) (?=\d+[가-힣]?길)|(?<= 산) (?=\d)|지하 ?(?=\d)/g, '')
    .replace(/(?<=[로길동리])(?=산?\d+(?:-\d+)?(?:$|[ ,]|번지))/g, ' ')
    .split(/[\s,]+/)
    .filter(Boolean);
}

function findDistrict(word: string, regions: readonly Region[], glossary: Glossary): District | undefined {
  const namesakes = glossary.districts.filter((district) => word.startsWith(district.koreanName));
  return (
    namesakes.find((district) => regions.includes(district.region)) ??
    (namesakes.length === 1 ? namesakes[0] : undefined)
  );
}

/** Reads an address that starts with a region, in any of its current or former spellings, or with a city. */
export function parseAddress(address: string, glossary: Glossary): ParsedAddress {
  const [firstWord = '', ...words] = splitAddress(address);
  const regions = glossary.regions
    .filter(({ prefixes }) => prefixes.some((prefix) => firstWord.startsWith(prefix)))
    .map(({ id }) => id);
  const hasDistrictWord = /[시군구]$/.test(words[0] ?? '');
  const district = regions.includes('sejong')
    ? glossary.districts.find(({ region }) => region === 'sejong')
    : (findDistrict(hasDistrictWord ? (words[0] ?? '') : '', regions, glossary) ??
      findDistrict(firstWord, regions, glossary));

  const localWords = hasDistrictWord && regions.length > 0 ? words.slice(1) : words;
  const endIndex = localWords.findIndex((word) => !LOCALITY_PATTERN.test(word));
  return {
    region: district?.region ?? regions.at(-1),
    district,
    localities: [...new Set(endIndex < 0 ? localWords : localWords.slice(0, endIndex))],
    number: NUMBER_PATTERN.exec(localWords[endIndex] ?? '')?.[0],
  };
}
