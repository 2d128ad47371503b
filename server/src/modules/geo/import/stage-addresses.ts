import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Address } from '../address';
import { listStreetLexemes, toAddressWords, toSearchKey } from '../address-words';

export type AddressBatches = Iterable<Address[]> | AsyncIterable<Address[]>;

const CREATE_TABLE_SQL = `
  create temporary table staged_addresses (
    municipality_number text, street_name text, postal_town text, street_key text, town_key text, lexemes text,
    house_number integer, house_letter text, lat double precision, lng double precision
  ) on commit drop`;

const COPY_SQL =
  'copy staged_addresses from stdin (format csv, force_not_null (house_letter, postal_town, street_key, town_key))';

function toStagedRow(address: Address): (string | number | null)[] {
  const { municipalityNumber, streetName, postalTown, houseNumber, houseLetter, lat, lng } = address;
  const streetWords = toAddressWords(streetName);
  const townWords = toAddressWords(postalTown);
  const lexemes = new Set([...listStreetLexemes(streetWords), ...townWords, ...toAddressWords(address.keywords)]);
  const searchCells = [toSearchKey(streetWords), toSearchKey(townWords), [...lexemes].join(' ')];
  return [municipalityNumber, streetName, postalTown, ...searchCells, houseNumber, houseLetter, lat, lng];
}

/** Streams `batches` into the temporary table `staged_addresses`. Call it inside a transaction. Returns the row count. */
export async function stageAddresses(client: pg.Client, batches: AddressBatches): Promise<number> {
  async function* formatBatches(): AsyncIterable<string> {
    for await (const batch of batches) {
      if (batch.length > 0) yield `${Papa.unparse(batch.map(toStagedRow))}\r\n`;
    }
  }

  await client.query(CREATE_TABLE_SQL);
  const copyStream = client.query(copyFrom(COPY_SQL));
  await pipeline(formatBatches, copyStream);
  await client.query('analyze staged_addresses');
  return copyStream.rowCount;
}
