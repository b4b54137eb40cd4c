export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** May reject when the content is not text. */
  readText(): Promise<string>;
  /** Deletes the temporary copy that the picker made, if any. The original stays. */
  releaseCopy(): void;
}

export interface Files {
  /** Resolves when the share sheet closes. The file is then deleted, on Android after a delay. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes an export that was left behind because the app was killed while sharing. */
  deleteExports(): void;
}
