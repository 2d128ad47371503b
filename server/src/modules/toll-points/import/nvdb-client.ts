import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { downloadWithRetries } from '../../../imports/download';
import type { ImportOptions } from '../../../imports/import-options';
import { pageSchema } from './nvdb.schemas';

/** NVDB API Les v4 answers 400 to a request without X-Client. */
const REQUEST_HEADERS = { Accept: 'application/json', 'X-Client': 'Veilogg' };

function parseResponse<Output>(schema: z.ZodType<Output>, value: unknown, url: URL): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${url} is not an NVDB v4 response: ${issue?.message} at "${issue?.path.join('.')}"`);
}

export async function fetchNvdbPage<Item>(
  url: URL,
  itemSchema: z.ZodType<Item>,
  options: ImportOptions,
): Promise<{ items: Item[]; nextCursor: string | undefined }> {
  const body = await downloadWithRetries(url, json, { ...options, headers: REQUEST_HEADERS });
  const { objekter, metadata } = parseResponse(pageSchema, body, url);
  if (objekter.length !== metadata.returnert) {
    throw new Error(`${url} is truncated: it holds ${objekter.length} of ${metadata.returnert} objects`);
  }
  return { items: parseResponse(z.array(itemSchema), objekter, url), nextCursor: metadata.neste?.start };
}

/** The last page has a cursor too, so an empty page ends the list. `neste.href` is unused: it ignores the base URL. */
export async function fetchAllNvdbPages<Item>(
  url: URL,
  itemSchema: z.ZodType<Item>,
  options: ImportOptions,
): Promise<Item[]> {
  const allItems: Item[] = [];
  const pageUrl = new URL(url);
  for (;;) {
    const { items, nextCursor } = await fetchNvdbPage(pageUrl, itemSchema, options);
    allItems.push(...items);
    if (items.length === 0 || nextCursor === undefined) return allItems;
    if (nextCursor === pageUrl.searchParams.get('start')) throw new Error(`${pageUrl} repeats its own page cursor`);
    pageUrl.searchParams.set('start', nextCursor);
  }
}
