import { resolve } from 'node:path';
import { parseHttpUrl } from '../imports/download';
import { importAddresses } from '../modules/geo/import/import-addresses';
import { runImportCommand } from './run-import-command';

/** npm runs a script in the package's directory, and passes the caller's in INIT_CWD. */
function resolveSource(source: string): string {
  return parseHttpUrl(source) ? source : resolve(process.env.INIT_CWD ?? '', source);
}

await runImportCommand({
  usage: 'npm run import:addresses -- [--allow-shrinkage] [FILE or URL]',
  defaultSource:
    'https://nedlasting.geonorge.no/geonorge/Basisdata/MatrikkelenAdresse/CSV/Basisdata_0000_Norge_4258_MatrikkelenAdresse_CSV.zip',
  async runImport(databaseUrl, source, options) {
    const { addressCount, municipalityCount } = await importAddresses(databaseUrl, resolveSource(source), options);
    return `Imported addresses: ${addressCount}. Replaced municipalities: ${municipalityCount}.`;
  },
});
