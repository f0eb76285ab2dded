import { groupBy, sortBy } from 'es-toolkit';

import { createNearbySearch, getSeparationM } from '@/pipeline/matching/proximity';
import { PUBLISHER_BY_SOURCE, type ClassifiedRecord, type MergedPlace } from '@/pipeline/place-record';

import { combineRecords, type RecordGroup } from './combine-records';
import { isSamePlace, SIMILAR_NAME_SEARCH_RADIUS_M } from './match-records';

const SOURCE_ORDER = Object.keys(PUBLISHER_BY_SOURCE);

/** Within a source the oldest id comes first, so that a newly published duplicate changes no place id. */
function sortByTrust(records: readonly ClassifiedRecord[]): ClassifiedRecord[] {
  const editorialIds = new Set(records.filter(({ editorial }) => editorial).map(({ id }) => id));
  return sortBy(records, [
    ({ id }) => !editorialIds.has(id),
    ({ source }) => SOURCE_ORDER.indexOf(source),
    ({ id }) => id.length,
    'id',
  ]);
}

/** A third record must not join two designations that the heritage register keeps apart. */
function canJoin(record: ClassifiedRecord, group: RecordGroup): boolean {
  return (
    record.source !== 'khs' || group.every((member) => member.source !== 'khs' || isSamePlace(record, member))
  );
}

/** Returns one place for each group of records that describe the same real place. */
export function mergeRecords(unsortedRecords: readonly ClassifiedRecord[]): MergedPlace[] {
  const records = sortByTrust(unsortedRecords);
  const recordsByKey = groupBy(records, ({ nameKey }) => nameKey);
  const listNearbyRecords = createNearbySearch(records);
  const groupById = new Map<string, RecordGroup>();

  function findGroupAmong(
    candidates: readonly ClassifiedRecord[],
    record: ClassifiedRecord,
  ): RecordGroup | undefined {
    for (const candidate of candidates) {
      const group = groupById.get(candidate.id);
      if (group && isSamePlace(record, candidate) && canJoin(record, group)) return group;
    }
    return undefined;
  }

  function findGroup(record: ClassifiedRecord): RecordGroup | undefined {
    if (record.editorial) return undefined;
    const namesakes = sortBy(recordsByKey[record.nameKey] ?? [], [(other) => getSeparationM(record, other)]);
    return (
      groupById.get(record.id) ??
      findGroupAmong(namesakes, record) ??
      findGroupAmong(listNearbyRecords(record, SIMILAR_NAME_SEARCH_RADIUS_M), record)
    );
  }

  for (const record of records) {
    const group = findGroup(record);
    group?.push(record);
    groupById.set(record.id, group ?? [record]);
  }
  return [...new Set(groupById.values())].map(combineRecords);
}
