import { maxBy } from 'es-toolkit';

import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Glossary, SuffixSense, Term } from '@/pipeline/glossary/glossary';
import { composeLatinName, romanizeLocality, romanizeWord } from '@/pipeline/languages/romanize';
import { segmentName, type NameSegment } from '@/pipeline/languages/segment-name';
import { createNameKey, shortenDistrictName } from '@/pipeline/matching/name-key';
import type { ClassifiedRecord, LocatedRecord } from '@/pipeline/place-record';

const HANJA_EVIDENCE_SCORE = 100;
const CATEGORY_EVIDENCE_SCORE = 2.5;
const DEFAULT_SENSE_SCORE = 0.5;

/** Longer words that end in a suffix are phrases and loanwords, not Sino-Korean proper names. */
const MAX_PROPER_NAME_LENGTH = 6;

const MOVABLE_OBJECT_PATTERN =
  /목조|소조|금동|건칠|청동|철조|은제|금제|청자|백자|분청|소장|출토|복장|목불|목각|철불|권 ?\d/;
const OUTDOOR_TYPES: readonly PlaceType[] = ['statue', 'monument', 'pagoda', 'tomb'];

/** The names of the record's own region, district and villages, which often begin its name without a space. */
function listLocalTerms(
  { region, district, localities }: LocatedRecord,
  glossary: Glossary,
): Map<string, Term> {
  const regionPrefix = glossary.regions.find(({ id }) => id === region)?.prefixes[0] ?? '';
  const townNames = localities
    .filter((locality) => /^..+[읍면]$/.test(locality))
    .map((town) => town.slice(0, -1));
  const names = [regionPrefix, shortenDistrictName(district?.koreanName ?? ''), ...townNames];
  const translations: [string, string][] = [
    ...names.map((name): [string, string] => [name, romanizeWord(name)]),
    ...localities.map((locality): [string, string] => [locality, romanizeLocality(locality)]),
  ];
  if (district) translations.push([district.koreanName, district.latinName]);
  return new Map(translations.map(([korean, english]) => [korean, { english, isRomanized: false }]));
}

function scoreSense(sense: SuffixSense, record: LocatedRecord): number {
  const lastHanja = record.hanja?.at(-1)?.normalize('NFKC');
  return (
    sense.keywords.filter((keyword) => record.description?.includes(keyword)).length +
    (lastHanja && sense.hanja.includes(lastHanja) ? HANJA_EVIDENCE_SCORE : 0) +
    (sense.placeType === record.typeHint && record.typeHint !== 'historic-site'
      ? CATEGORY_EVIDENCE_SCORE
      : 0) +
    (sense.isHeritageDefault && record.categoryHint === 'history' ? DEFAULT_SENSE_SCORE : 0)
  );
}

function findSuffixSense(
  lastSegment: NameSegment | undefined,
  record: LocatedRecord,
  glossary: Glossary,
): SuffixSense | undefined {
  if (!lastSegment || lastSegment.term || lastSegment.text.length > MAX_PROPER_NAME_LENGTH) return undefined;
  if (record.typeHint === 'festival') return undefined;
  const senses = glossary.suffixSenses.filter(
    ({ suffixes, placeType }) =>
      suffixes.includes(lastSegment.text.slice(-1)) &&
      (record.typeHint !== 'artifact' || OUTDOOR_TYPES.includes(placeType)),
  );
  const bestSense = maxBy(senses, (sense) => scoreSense(sense, record));
  return bestSense && scoreSense(bestSense, record) > 0 ? bestSense : undefined;
}

/** The heritage registers file stone Buddhas and steles with books and paintings, and leave many rows unfiled. */
function selectHeritageType({ name, typeHint }: LocatedRecord, typeByName: PlaceType | undefined): PlaceType {
  if (typeHint && typeHint !== 'artifact') return typeByName ?? typeHint;
  if (!typeByName || MOVABLE_OBJECT_PATTERN.test(name)) return 'artifact';
  return typeHint && !OUTDOOR_TYPES.includes(typeByName) ? 'artifact' : typeByName;
}

function selectPlaceType(record: LocatedRecord, typeByName: PlaceType | undefined): PlaceType {
  if (record.editorial) return record.editorial.placeType;
  if (record.typeHint === 'festival') return 'festival';
  if (record.designation) return selectHeritageType(record, typeByName);
  return typeByName ?? record.typeHint ?? 'sight';
}

/** Reads the name of a record to find its place type, its Latin name and the key that merging compares. */
export function classifyRecord(record: LocatedRecord, glossary: Glossary): ClassifiedRecord {
  const localTerms = listLocalTerms(record, glossary);
  const segments = segmentName(record.name, (text) => glossary.terms.get(text) ?? localTerms.get(text));
  const headSegment = segments.findLast(({ text }) => /^[가-힣]/.test(text) && text !== '일원');
  const sense = findSuffixSense(headSegment, record, glossary);
  return {
    ...record,
    placeType: selectPlaceType(record, headSegment?.term?.placeType ?? sense?.placeType),
    latinName: composeLatinName(segments, headSegment === segments.at(-1) ? sense?.english : undefined),
    nameKey: createNameKey(record.name, record, glossary),
  };
}
