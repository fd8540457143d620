import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../ports/file-store';

export function createDiskFileStore(rootDirectory: string): FileStore {
  // The two-character prefix keeps each directory small.
  const getFilePath = (key: string): string => path.resolve(rootDirectory, key.slice(0, 2), key);
  return {
    getFilePath,
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
