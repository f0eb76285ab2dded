import { compact, isUndefined, minBy, omitBy } from 'es-toolkit';

import { countDaysBetween } from '@/core/calendar/korea-date';
import { DESIGNATIONS, type PlaceType } from '@/core/catalog/place-attributes';
import { LANGUAGES } from '@/core/i18n/languages';
import type { ClassifiedRecord, MergedPlace, PetRules, PlaceTexts } from '@/pipeline/place-record';

/** The records of one place, most trusted first. */
export type RecordGroup = [ClassifiedRecord, ...ClassifiedRecord[]];

/** Start dates closer than this are two announcements of one edition, of which the more trusted is right. */
const MIN_EDITION_GAP_DAYS = 60;

/** The types given for want of a better one, from the most telling to the least. */
const FALLBACK_TYPES: readonly PlaceType[] = ['historic-site', 'artifact', 'sight'];

/** Takes each field from the first object that has it. */
function combineFields<Fields extends object>(objects: readonly (Fields | undefined)[]): Fields {
  const definedFields = compact(objects).map((fields) => omitBy(fields, isUndefined));
  return Object.assign({}, ...definedFields.reverse());
}

/** Takes the name, address and description of each language from the first of `textSets` that has it. */
export function combineTexts(textSets: readonly (PlaceTexts | undefined)[]): PlaceTexts {
  const entries = LANGUAGES.map(
    (language) => [language, combineFields(textSets.map((texts) => texts?.[language]))] as const,
  );
  return Object.fromEntries(entries.filter(([, text]) => Object.keys(text).length > 0));
}

function findLatestEdition(records: RecordGroup): ClassifiedRecord | undefined {
  const latestStartDate = compact(records.map(({ festivalDates }) => festivalDates?.startDate))
    .sort()
    .at(-1);
  return records.find(
    ({ festivalDates }) =>
      festivalDates &&
      latestStartDate &&
      countDaysBetween(festivalDates.startDate, latestStartDate) < MIN_EDITION_GAP_DAYS,
  );
}

/** Conditions come only from a record that agrees on the policy. */
function combinePetRules(records: RecordGroup): PetRules | undefined {
  const allRules = compact(records.map(({ petRules }) => petRules));
  return (
    allRules.find(({ policy, conditions }) => conditions && policy === allRules[0]?.policy) ?? allRules[0]
  );
}

/** A row without a description is often just a `sight`, while another row shows the place to be a shrine. */
function findBestTypedRecord(records: RecordGroup): ClassifiedRecord {
  const [primary] = records;
  return primary.editorial ? primary : minBy(records, ({ placeType }) => FALLBACK_TYPES.indexOf(placeType));
}

export function combineRecords(records: RecordGroup): MergedPlace {
  const [primary] = records;
  if (records.length === 1) return { ...primary, records };

  const latestEdition = findLatestEdition(records);
  // The portal lists each edition of a festival, and the name and the venue change over the years.
  const leadRecord = (primary.source === 'festival' && latestEdition) || primary;
  const typedRecord = findBestTypedRecord(records);
  return {
    ...combineFields([leadRecord, ...records]),
    id: primary.id,
    number: leadRecord.number,
    latinName: (typedRecord.name === leadRecord.name ? typedRecord : leadRecord).latinName,
    designation:
      (primary.editorial && primary.designation) ??
      DESIGNATIONS.find((designation) => records.some((record) => record.designation === designation)),
    placeType: typedRecord.placeType,
    petRules: combinePetRules(records),
    festivalDates: latestEdition?.festivalDates,
    visitorInformation: combineFields(records.map(({ visitorInformation }) => visitorInformation)),
    updatedAt: Math.max(...records.map(({ updatedAt }) => updatedAt ?? 0)),
    records,
  };
}
