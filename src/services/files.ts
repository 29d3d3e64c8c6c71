export interface PickedDocument {
  name: string;
  /** Can be sent as a part of a multipart request. */
  file: Blob;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. Rejects when the document cannot be read. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

export interface FileDescription {
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface ShareableFile {
  append(chunk: Uint8Array<ArrayBuffer>): void;
  /** Opens the share sheet, and also resolves when the user cancels it. */
  share(): Promise<void>;
}

export interface FileSharer {
  /** Creates an empty temporary file, which replaces an earlier one of the same name. */
  createFile(description: FileDescription): ShareableFile;
}
