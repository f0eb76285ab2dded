import { takeWhile } from 'es-toolkit';

import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Glossary } from '@/pipeline/glossary/glossary';
import { composeLatinName } from '@/pipeline/languages/compose-latin-name';
import { segmentName, type NameSegment } from '@/pipeline/languages/segment-name';
import { createTermLookup } from '@/pipeline/languages/term-lookup';
import { createNameKey } from '@/pipeline/matching/name-key';
import type { ClassifiedRecord, LocatedRecord } from '@/pipeline/place-record';

import { findKind } from './find-kind';
import { findSuffixSense } from './find-suffix-sense';

/** Words after the one that tells the type: "area", "tourist complex", "group of", a number, a branch name. */
const TRAILING_WORD_PATTERN = /^(?:[^가-힣].*|일원|일대|(?:국민)?관광지|(?:관광)?단지|지구|군|..+점)$/;

const MOVABLE_NAME_PATTERN = /목조|소조|금동|건칠|청동(?!기)|철조|은제|금제|소장|복장|목불|목각|철불|권 ?\d/;
const MOVABLE_DESCRIPTION_PATTERN = /간행|판본|그린|그림|인쇄|필사|불화|제작|작성|봉안/;
const BUILDING_DESCRIPTION_PATTERN = /건물|건축|시설|구조물|지어[진졌]|유적/;
const OUTDOOR_TYPES: readonly PlaceType[] = ['statue', 'monument', 'pagoda'];

/** What a name says about the place: its type, and the English word to add after a proper name. */
type NameMeaning = Readonly<{ placeType: PlaceType; genericName?: string }>;

function readLastWord(
  segments: readonly NameSegment[],
  record: LocatedRecord,
  glossary: Glossary,
): NameMeaning | undefined {
  const lastWord = segments.findLast(({ text }) => !TRAILING_WORD_PATTERN.test(text));
  if (!lastWord) return undefined;
  if (lastWord.term) return lastWord.term.placeType && { placeType: lastWord.term.placeType };
  const sense = findSuffixSense(lastWord.text, record, glossary.suffixSenses);
  return (
    sense && {
      placeType: sense.placeType,
      genericName: lastWord === segments.at(-1) ? sense.english : undefined,
    }
  );
}

/** The heritage registers file stone Buddhas and steles with books and paintings, and leave many rows unfiled. */
function selectHeritageType(
  { name, typeHint, description = '' }: LocatedRecord,
  typeByName: PlaceType | undefined,
): PlaceType {
  if (typeHint && typeHint !== 'artifact') return typeByName ?? typeHint;
  if (MOVABLE_NAME_PATTERN.test(name)) return 'artifact';
  if (typeHint) return typeByName && OUTDOOR_TYPES.includes(typeByName) ? typeByName : 'artifact';
  const isBuilding =
    BUILDING_DESCRIPTION_PATTERN.test(description) && !MOVABLE_DESCRIPTION_PATTERN.test(description);
  return typeByName ?? (isBuilding ? 'historic-site' : 'artifact');
}

function selectPlaceType(
  record: LocatedRecord,
  segments: readonly NameSegment[],
  glossary: Glossary,
): PlaceType {
  if (record.editorial) return record.editorial.placeType;
  if (record.typeHint === 'festival') return 'festival';

  // "Tomb and stele" is a tomb.
  const firstConjunct = takeWhile(segments, ({ text }) => text !== '및');
  const typeByName = (
    readLastWord(firstConjunct, record, glossary) ?? readLastWord(segments, record, glossary)
  )?.placeType;
  if (record.designation) return selectHeritageType(record, typeByName);

  const typeByEarlierWord = segments.findLast(
    ({ term }) => term?.placeType && term.placeType !== 'artifact' && !term.isHomonym,
  )?.term?.placeType;
  return typeByName ?? record.typeHint ?? typeByEarlierWord ?? 'sight';
}

/** The register often runs a temple and its hall together, as in 대흥사용화당; the Hanja shows where to split. */
function separateTempleName({ name, hanja = '' }: LocatedRecord): string {
  if (name.includes(' ')) return name;
  const endIndex = hanja.replaceAll(' ', '').search(/寺(?![址터洞里])../) + 1;
  return name[endIndex - 1] === '사' ? `${name.slice(0, endIndex)} ${name.slice(endIndex)}` : name;
}

function deriveLatinName(
  record: LocatedRecord,
  segments: readonly NameSegment[],
  placeType: PlaceType,
  glossary: Glossary,
): string {
  const isSite = placeType !== 'artifact' && placeType !== 'festival';
  const genericName = isSite ? readLastWord(segments, record, glossary)?.genericName : undefined;
  if (genericName) {
    // A suffix on its own is not a proper name: 레인보우교 is "Rainbow Bridge".
    const nameSegments = segments.at(-1)?.text.length === 1 ? segments.slice(0, -1) : segments;
    return `${composeLatinName(nameSegments, glossary.surnames)} ${genericName}`.trim();
  }
  const latinName = composeLatinName(segments, glossary.surnames);
  const kind = findKind({ segments, placeType, description: record.description }, glossary.kinds);
  return latinName && kind && !latinName.includes(kind) ? `${latinName} ${kind}` : latinName;
}

/** Reads the name of a record to find its place type, its Latin name and the key that merging compares. */
export function classifyRecord(record: LocatedRecord, glossary: Glossary): ClassifiedRecord {
  const segments = segmentName(separateTempleName(record), createTermLookup(record, glossary));
  const placeType = selectPlaceType(record, segments, glossary);
  // The glossary's terms of the type `sight` are rocks, springs and habitats.
  const isNaturalFeature = placeType === 'sight' && segments.some(({ term }) => term?.placeType === 'sight');
  return {
    ...record,
    placeType,
    categoryHint: isNaturalFeature ? 'nature' : record.categoryHint,
    latinName: deriveLatinName(record, segments, placeType, glossary),
    nameKey: createNameKey(record.name, record, glossary),
  };
}
