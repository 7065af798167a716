export type DocumentType = 'csv' | 'zip';

export interface PickedDocument {
  name: string;
  /** Bytes. */
  size: number;
  /** A local copy that `FileSystem` can read until the next pick. */
  uri: string;
}

/** The system file picker. */
export interface DocumentPicker {
  /** Resolves with `null` if the user cancels. */
  pickDocument(type: DocumentType): Promise<PickedDocument | null>;
}
