export type TextDocument = Readonly<{ fileName: string; mimeType: string; text: string }>;

export type PickedDocument = Readonly<{ sizeBytes: number; readText(): Promise<string> }>;

/** Exchanges text files with other apps. */
export interface DocumentService {
  /** Opens the share sheet. Neither platform reports whether the user sent the file. */
  shareDocument(document: TextDocument): Promise<void>;
  /** Opens the file picker. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes the app's copies of shared and picked documents. */
  deleteTemporaryFiles(): Promise<void>;
}
