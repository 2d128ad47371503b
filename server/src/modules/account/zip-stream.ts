import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** Called when the archive reaches this entry, so that one entry's content is in memory at a time. */
  readContent(): AsyncIterable<string | Buffer>;
}

const COMPRESSED_FILE_NAME = /\.(jpg|pdf)$/;

export function createZipStream(entries: ZipEntry[]): Readable {
  const zipFile = new ZipFile();
  // yazl declares the legacy stream interface for what is a PassThrough.
  const output = zipFile.outputStream as Readable;
  zipFile.on('error', (error) => output.destroy(error));

  for (const entry of entries) {
    zipFile.addReadStreamLazy(entry.path, { compress: !COMPRESSED_FILE_NAME.test(entry.path) }, (provideStream) => {
      const content = Readable.from(entry.readContent(), { objectMode: false });
      // yazl does not listen for the errors of its input streams.
      content.on('error', (error) => output.destroy(error));
      provideStream(null, content);
    });
  }
  zipFile.end();
  return output;
}
