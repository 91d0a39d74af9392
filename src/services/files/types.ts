export interface PickedFile {
  name: string;
  size: number;
  /** Nothing is read until this is called, so a file can be refused for its size alone. */
  bytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}
