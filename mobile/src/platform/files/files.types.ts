/**
 * Each `path` is relative to the documents directory, whose location changes when iOS updates the app.
 * A write creates missing directories and replaces an existing file. Deleting something missing does nothing.
 */
export interface Files {
  /** Valid for this run of the app only: store the path, never the URI. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(path: string): Promise<string>;
  /** Writes a string as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves a file that another library wrote to the cache directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  deleteFile(path: string): void;
  deleteDirectory(path: string): void;
}
