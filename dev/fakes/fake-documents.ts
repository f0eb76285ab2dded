import type { DocumentService, PickedDocument, TextDocument } from '@/services/documents/document-service';

export type FakeDocuments = DocumentService & {
  sharedDocuments: TextDocument[];
  /** Sets the content of the file that the picker returns. Until then the picker is cancelled. */
  setPickedText(text: string): void;
};

export function createFakeDocuments(): FakeDocuments {
  const sharedDocuments: TextDocument[] = [];
  let pickedDocument: PickedDocument | null = null;
  return {
    sharedDocuments,
    setPickedText(text) {
      pickedDocument = { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
    },
    async shareDocument(document) {
      sharedDocuments.push(document);
    },
    pickDocument: async () => pickedDocument,
    deleteTemporaryFiles: async () => undefined,
  };
}
