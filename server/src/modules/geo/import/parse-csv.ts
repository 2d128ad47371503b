import { Readable } from 'node:stream';
import Papa from 'papaparse';

/** An official row has about 300 characters. Without a limit, an unclosed quote would load the whole file. */
const MAX_ROW_LENGTH = 1_000_000;

/** Streams the rows in batches. Papa's own stream hands out single rows and parses a chunk again after each pause. */
export function parseCsv(bytes: AsyncIterable<Buffer>): AsyncIterable<string[][]> {
  const text = Readable.from(bytes, { objectMode: false }).setEncoding('utf8');
  const batches = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  batches.on('close', () => text.destroy());

  let pendingLength = 0;
  text.on('data', (chunk: string) => {
    pendingLength += chunk.length;
    if (pendingLength > MAX_ROW_LENGTH) {
      batches.destroy(
        new Error(`A row exceeds ${MAX_ROW_LENGTH} characters: the input is not CSV or has an unclosed quote`),
      );
    }
  });
  Papa.parse<string[]>(text, {
    chunk: ({ data: rows }) => {
      if (rows.length > 0) pendingLength = 0;
      if (!batches.push(rows)) text.pause();
    },
    complete: () => batches.push(null),
    error: (error) => batches.destroy(error),
    beforeFirstChunk: (chunk) => chunk.replace(Papa.BYTE_ORDER_MARK, ''),
    skipEmptyLines: 'greedy',
  });
  return batches;
}
