import { screen } from '@testing-library/react-native';
import { buildMayTrips } from '@veilogg/domain/test/report-builders';
import { expectReportTotal, generateReport, renderReports, sendReport } from '../support/report-actions';

test('a report for May creates a PDF and a CSV, is sent, and makes its trips reported', async () => {
  const phone = await renderReports({ now: '2026-06-02T10:00:00.000Z', records: { trip: buildMayTrips(3) } });
  await expectReportTotal('NOK 134.40');

  await generateReport();
  await sendReport();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(phone.services.files.listPaths().sort()).toEqual([
    expect.stringMatching(/Kjorebok_2026-05-.*\.csv$/),
    expect.stringMatching(/Kjorebok_2026-05-.*\.pdf$/),
  ]);
  const expectedAttachment = { content: expect.stringContaining('134,40') };
  expect(phone.server.state.mails).toMatchObject([
    { to: 'lonn@example.com', attachments: [expectedAttachment, expectedAttachment] },
  ]);
  expect((await phone.listRecords('trip')).map((trip) => trip.state)).toEqual(['reported', 'reported', 'reported']);
});
