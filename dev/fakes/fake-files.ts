import type { Files } from '../../mobile/src/platform/files/files.types';

const CACHE_URI = 'file:///cache/';
const JPEG_DATA_URI = 'data:image/jpeg;base64,';

export interface FakeFiles extends Files {
  /** Writes a file as the camera or the printer does, and returns its URI for `importFile`. */
  writeCacheFile(fileName: string, content: string | Uint8Array): string;
  /** Reads what another app would get for a URI from `getUri` or `writeCacheFile`. */
  readUri(uri: string): Uint8Array<ArrayBuffer>;
  listPaths(): string[];
  /** Makes `getUri` return a data URI for a JPEG, since a browser cannot show a file URI. */
  inlineImages(): void;
  /** Makes every earlier URI invalid, as an iOS update does. */
  moveDocumentsDirectory(): void;
}

function toBytes(content: string | Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export function createFakeFiles(): FakeFiles {
  const documentsByPath = new Map<string, Uint8Array<ArrayBuffer>>();
  const cacheFilesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  let containerNumber = 1;
  let areImagesInlined = false;

  function getUri(path: string): string {
    const image = areImagesInlined && path.endsWith('.jpg') && documentsByPath.get(path);
    if (image) return JPEG_DATA_URI + encodeBase64(image);
    return `file:///container-${containerNumber}/documents/${path}`;
  }

  function readUri(uri: string): Uint8Array<ArrayBuffer> {
    if (uri.startsWith(JPEG_DATA_URI)) return decodeBase64(uri.slice(JPEG_DATA_URI.length));
    const bytes = cacheFilesByUri.get(uri) ?? documentsByPath.get(uri.replace(getUri(''), ''));
    if (!bytes) throw new Error(`File "${uri}" does not exist.`);
    return bytes;
  }

  return {
    getUri,
    readUri,
    hasFile: (path) => documentsByPath.has(path),
    readBytes: async (path) => readUri(getUri(path)),
    readBase64: async (path) => encodeBase64(readUri(getUri(path))),
    async writeFile(path, content) {
      documentsByPath.set(path, toBytes(content));
    },
    async importFile(sourceUri, path) {
      documentsByPath.set(path, readUri(sourceUri));
      cacheFilesByUri.delete(sourceUri);
    },
    deleteFile(path) {
      documentsByPath.delete(path);
    },
    deleteDirectory(directoryPath) {
      for (const path of documentsByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) documentsByPath.delete(path);
      }
    },
    writeCacheFile(fileName, content) {
      cacheFilesByUri.set(CACHE_URI + fileName, toBytes(content));
      return CACHE_URI + fileName;
    },
    listPaths: () => [...documentsByPath.keys()],
    inlineImages() {
      areImagesInlined = true;
    },
    moveDocumentsDirectory() {
      containerNumber += 1;
    },
  };
}
