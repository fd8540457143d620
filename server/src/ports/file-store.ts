export interface FileStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** The absolute path from which the file is served. */
  getFilePath(key: string): string;
  /** Resolves also when no file has this key. */
  deleteFile(key: string): Promise<void>;
}
