import { groupBy, sortBy } from 'es-toolkit';

import type { Replacements } from '@/pipeline/glossary/glossary';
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
    // The temple gives the place its name, rather than the "tourist area" around it.
    ({ name }) => /(?:관광지|유원지)$/.test(name),
    ({ id }) => id.length,
    'id',
  ]);
}

/** A third record must not join two entries that the heritage or the museum register keeps apart. */
function canJoin(record: ClassifiedRecord, group: RecordGroup): boolean {
  return (
    !['khs', 'museum'].includes(record.source) ||
    group.every((member) => member.source !== record.source || isSamePlace(record, member))
  );
}

/**
 * Returns one place for each group of records that describe the same real place.
 * @param duplicates Place ids by record id, for the duplicates that no rule finds.
 */
export function mergeRecords(
  unsortedRecords: readonly ClassifiedRecord[],
  duplicates: Replacements,
): MergedPlace[] {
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
  for (const [duplicateId, placeId] of Object.entries(duplicates)) {
    const duplicateGroup = groupById.get(duplicateId);
    const group = groupById.get(placeId);
    if (!duplicateGroup || !group || duplicateGroup === group || duplicateGroup[0].editorial) continue;
    group.push(...duplicateGroup);
    for (const { id } of duplicateGroup) groupById.set(id, group);
  }
  return [...new Set(groupById.values())].map(combineRecords);
}
