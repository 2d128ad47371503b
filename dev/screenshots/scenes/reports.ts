import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReportFileFormat } from '@veilogg/domain/reports';
import type { Phone, Scene } from '../scene';

async function generateReport(phone: Phone): Promise<void> {
  const { common, reports } = phone.texts;
  await phone.pressControl(common.tabs.Reports);
  await phone.pressControl(reports.generate);
  await phone.pressControl(reports.declaration.sign);
  await phone.getControl(reports.send.button).waitFor();
}

/** Reads what Generate wrote. The preview's "PDF" holds the HTML that a phone prints. */
async function readReportFile({ page }: Phone, format: ReportFileFormat): Promise<Buffer> {
  const base64 = await page.evaluate((extension) => {
    const { files } = window.preview.services;
    return files.readBase64(files.listPaths().find((filePath) => filePath.endsWith(extension)) ?? '');
  }, `.${format}`);
  return Buffer.from(base64, 'base64');
}

/** Lengthens one reported trip and deletes another, as a second device. */
function changeReportedTrips({ page }: Phone): Promise<void> {
  return page.evaluate(() => {
    const { server, services } = window.preview;
    for (const account of server?.state.accounts.values() ?? []) {
      const trips = account.listRecords('trip').filter(({ state }) => state === 'reported');
      const changes = { distanceKm: 18, distanceOverrideReason: 'Omkjøring', updatedAt: '2026-06-10T10:01:00.000Z' };
      account.pushChanges({
        upserts: trips.slice(0, 1).map((trip) => ({ kind: 'trip', record: { ...trip, ...changes } })),
        deletions: trips.slice(1, 2).map(({ id }) => ({ kind: 'trip', id })),
      });
    }
    services.appState.enterForeground();
  });
}

export const SCENES: Scene[] = [
  {
    name: 'reports-preview',
    async run(phone) {
      const { common, reports } = phone.texts;
      await phone.pressControl(common.tabs.Reports);
      await phone.captureScreen('reports');
      await phone.pressControl(reports.generate);
      await phone.captureScreen('report-declaration');
      await phone.pressControl(common.close);

      await phone.pressControl(common.nextMonth);
      await phone.pressControl(reports.period.dateRange);
      await phone.pressControl(reports.includePrivate);
      await phone.captureScreen('reports-date-range');

      await phone.pressControl(reports.year.title);
      await phone.captureScreen('report-year');
    },
  },
  {
    name: 'reports-send',
    async run(phone) {
      const { common, reports } = phone.texts;
      await generateReport(phone);
      await phone.captureScreen('report-generated');
      await phone.pressControl(reports.send.button);
      await phone.captureScreen('report-send');
      await phone.pressText(reports.send.server.title);
      await phone.getControl(reports.copy.button).waitFor();
      await phone.captureScreen('report-sent');

      await changeReportedTrips(phone);
      await phone.pressControl(reports.correction.open);
      await phone.captureScreen('report-correction');
      await phone.pressControl(common.back);
      await phone.captureScreen('report-changed');
      await phone.pressControl(common.back);
      await phone.pressControl(common.previousMonth);
      await phone.captureScreen('reports-history');
    },
  },
  {
    name: 'reports-offline',
    async run(phone) {
      const { reports } = phone.texts;
      await phone.page.evaluate(() => window.preview.controls.setAirplaneMode(true));
      await generateReport(phone);
      await phone.pressControl(reports.send.button);
      await phone.pressText(reports.send.server.title);
      await phone.waitForText(reports.errors.offline);
      await phone.captureScreen('report-offline');

      await phone.pressText(reports.files.csv);
      await phone.captureScreen('report-shared');
      await phone.pressControl(reports.confirmSent.confirm);
      await phone.captureScreen('report-queued');
    },
  },
  {
    name: 'reports-files',
    async run(phone) {
      await generateReport(phone);
      await writeFile(path.join(phone.outputDirectory, 'report.csv'), await readReportFile(phone, 'csv'));
      const html = (await readReportFile(phone, 'pdf')).toString();
      const pdfPath = path.join(phone.outputDirectory, 'report.pdf');
      await phone.page.goto('about:blank');
      await phone.page.setContent(html);
      await phone.page.pdf({ path: pdfPath, preferCSSPageSize: true, printBackground: true });
    },
  },
];
