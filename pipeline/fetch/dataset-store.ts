import path from 'node:path';

import { pick } from 'es-toolkit';

import type { Dataset, PublisherRecord } from './dataset';
import { readRecordFile, writeRecordFile } from './record-file';
import { removePersonalData } from './remove-personal-data';

/** Holds the revision of each record's details, from which an interrupted fetch resumes. */
const STATE_DIRECTORY = '.fetch-state';

/** One source file and its fetch state, in memory until `saveFiles`. */
export interface DatasetStore {
  getRecord(id: string): PublisherRecord | undefined;
  /** Sets the dataset's fields that `item` has, and keeps every other stored field. */
  mergeRecord(id: string, item: PublisherRecord): void;
  deleteRecord(id: string): void;
  getRevision(id: string): string | undefined;
  setRevision(id: string, revision: string): void;
  saveFiles(): Promise<void>;
}

export async function openDatasetStore(sourceDirectory: string, dataset: Dataset): Promise<DatasetStore> {
  const recordPath = path.join(sourceDirectory, dataset.fileName);
  const statePath = path.join(sourceDirectory, STATE_DIRECTORY, dataset.fileName);
  const records = await readRecordFile(recordPath, dataset.idField);
  const storedStates = await readRecordFile(statePath, 'id');
  // A record that was deleted from the source file needs its details again.
  const states = new Map([...storedStates].filter(([id]) => records.has(id)));

  return {
    getRecord: (id) => records.get(id),
    mergeRecord(id, item) {
      records.set(id, { ...records.get(id), ...removePersonalData(pick(item, dataset.fields)) });
    },
    deleteRecord(id) {
      records.delete(id);
      states.delete(id);
    },
    getRevision: (id) => states.get(id)?.revision,
    setRevision(id, revision) {
      states.set(id, { id, revision });
    },
    async saveFiles() {
      // In this order a kill between the writes repeats requests and skips none.
      await writeRecordFile(recordPath, records);
      await writeRecordFile(statePath, states);
    },
  };
}
