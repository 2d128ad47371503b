import type pg from 'pg';
import { withConnection } from '../../../database/setup';
import { assertNoShrinkage, type ImportOptions } from '../../../imports/import-options';
import { type AddressBatches, stageAddresses } from './stage-addresses';

const COUNT_SQL = `
  select municipality_number as "municipalityNumber", count(*)::integer as "newCount",
    (select coalesce(sum(address_count), 0)::integer from streets where municipality_number = staged.municipality_number)
      as "storedCount"
  from staged_addresses staged group by municipality_number`;

const INSERT_SQL = `
  with new_streets as (
    insert into streets (
      municipality_number, street_name, postal_town, street_key, town_key, lexemes, address_count, town_address_count,
      lat, lng
    )
    select municipality_number, street_name, postal_town, min(street_key), min(town_key),
      string_agg(distinct lexemes, ' ')::tsvector, count(*), sum(count(*)) over (partition by postal_town), avg(lat), avg(lng)
    from staged_addresses group by municipality_number, street_name, postal_town
    order by min(street_key) -- Streets that share a prefix then share disk pages.
    returning id, municipality_number, street_name, postal_town
  )
  insert into addresses (street_id, house_number, house_letter, lat, lng)
  select id, house_number, house_letter, lat, lng
  from staged_addresses join new_streets using (municipality_number, street_name, postal_town)`;

export interface AddressImportSummary {
  addressCount: number;
  municipalityCount: number;
}

async function deleteStagedMunicipalities(client: pg.Client, options: ImportOptions): Promise<number> {
  const { rows } = await client.query<{ municipalityNumber: string; newCount: number; storedCount: number }>(COUNT_SQL);
  for (const row of rows) assertNoShrinkage(`addresses of municipality ${row.municipalityNumber}`, row, options);
  await client.query('delete from streets where municipality_number = any($1)', [
    rows.map((row) => row.municipalityNumber),
  ]);
  return rows.length;
}

/** Replaces the municipalities that `batches` holds, in one transaction. Requests see the old data until it commits. */
export function replaceAddresses(
  databaseUrl: string,
  batches: AddressBatches,
  options: ImportOptions = {},
): Promise<AddressImportSummary> {
  // After an error, closing the connection rolls the transaction back.
  return withConnection(databaseUrl, async (client) => {
    await client.query('begin');
    const addressCount = await stageAddresses(client, batches);
    if (addressCount === 0) throw new Error('The input is empty: it holds no address with coordinates');

    options.reportProgress?.(`Storing and indexing ${addressCount} addresses`);
    // This mode makes a second import wait, and lets readers through.
    await client.query('lock table streets in exclusive mode');
    const municipalityCount = await deleteStagedMunicipalities(client, options);
    await client.query(INSERT_SQL);
    await client.query('analyze streets, addresses');
    await client.query('commit');
    return { addressCount, municipalityCount };
  });
}
