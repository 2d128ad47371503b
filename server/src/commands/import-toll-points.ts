import { importTollPoints } from '../modules/toll-points/import/import-toll-points';
import { runImportCommand } from './run-import-command';

await runImportCommand({
  usage: 'npm run import:toll-points -- [--allow-shrinkage] [BASE_URL]',
  defaultSource: 'https://nvdbapiles.atlas.vegvesen.no',
  async runImport(databaseUrl, baseUrl, options) {
    const tollPoints = await importTollPoints(databaseUrl, baseUrl, options);
    const stationCount = tollPoints.filter(({ kind }) => kind === 'toll').length;
    return `Imported toll stations: ${stationCount}. Imported ferry quays: ${tollPoints.length - stationCount}.`;
  },
});
