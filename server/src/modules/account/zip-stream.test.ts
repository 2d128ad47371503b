import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createZipStream } from './zip-stream';

it('fails in place of ending when an entry cannot be read', async () => {
  async function* readContent() {
    yield '[';
    throw new Error('Connection terminated');
  }
  await expect(buffer(createZipStream([{ path: 'trips.json', readContent }]))).rejects.toThrow('Connection terminated');
});
