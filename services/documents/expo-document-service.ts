import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from './document-service';

const SHARE_DIRECTORY_NAME = 'shared-documents';
/** The cache directory that expo-document-picker copies a picked file to. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Mail and messenger apps often store a JSON attachment under one of the generic types. */
const PICKER_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export function createExpoDocumentService(): DocumentService {
  return {
    deleteTemporaryFiles,

    async shareDocument({ fileName, mimeType, text }) {
      // On Android the receiving app can read the file after `shareAsync` resolves, so the next share deletes it.
      await deleteTemporaryFiles();
      const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async pickDocument() {
      const { assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      // Android providers may omit the asset's `size`, so measure the copy.
      const file = new File(assets[0].uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
