import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './files.types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const filesAdapter: Files = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  writeFile: async (path, content) => prepareDestination(path).write(content),
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
  deleteFile: (path) => deleteIfExists(getFile(path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
};
