export interface PickedDocument {
  name: string;
  /** A value that FormData can send on this platform. */
  content: Blob;
  /** Deletes the app's temporary copy, after which `content` is unreadable. */
  release(): void;
}

export interface DocumentPicker {
  /** Resolves to an empty array if the user cancels. */
  pickDocuments(options: { isMultiple: boolean }): Promise<PickedDocument[]>;
}
