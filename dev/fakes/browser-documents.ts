import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService, PickedDocument, TextDocument } from '@/services/documents/document-service';

async function downloadDocument({ fileName, mimeType, text }: TextDocument): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function chooseDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
}

/** In the preview, sharing downloads the file and picking opens the browser's file chooser. */
export function createBrowserDocuments(): DocumentService {
  return {
    shareDocument: downloadDocument,
    pickDocument: chooseDocument,
    deleteTemporaryFiles: async () => undefined,
  };
}
