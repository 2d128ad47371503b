import { type ChangeSet, tagRecords } from '@veilogg/domain/records';
import { buildExpense } from '@veilogg/domain/test/builders';
import { buildRecordedTrip } from '@veilogg/domain/test/recorded-trip';
import type { Phone, Scene } from '../scene';

/** A trip with what the demo account lacks: a visit, a gap, a trailer and a blank amount. */
function buildDetailedTrip(): ChangeSet {
  const { trip, points } = buildRecordedTrip(
    [{ driveKm: 4 }, { visitMinutes: 35 }, { driveKm: 3 }, { gapKm: 2.4 }, { driveKm: 2.9 }],
    {
      startedAt: '2026-06-10T06:00:00.000Z',
      purpose: 'Levering av stillas',
      passengerCount: 1,
      passengerNames: ['Passasjer En'],
      trailerKm: 4,
    },
  );
  const expenses = [
    buildExpense({ tripId: trip.id, date: '2026-06-10', note: 'Eksempel P-hus' }),
    buildExpense({ tripId: trip.id, date: '2026-06-10', kind: 'toll', amountNok: null, fromSuggestion: true }),
  ];
  return {
    upserts: [...tagRecords('trip', [trip]), ...tagRecords('expense', expenses)],
    tracks: [{ tripId: trip.id, trackVersion: trip.trackVersion ?? '', points }],
  };
}

async function openDetailedTrip(phone: Phone): Promise<void> {
  await phone.pressControl(phone.texts.common.tabs.Logbook);
  await phone.page.evaluate((changeSet) => {
    window.preview.server?.state.accounts.forEach((account) => account.pushChanges(changeSet));
    window.preview.services.appState.enterForeground();
  }, buildDetailedTrip());
  await phone.pressText('Levering av stillas');
}

async function swipeFirstRow({ page }: Phone): Promise<void> {
  const row = page.getByRole('button', { name: /→/ }).first();
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('The first Logbook row has no bounding box.');
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(bounds.x, bounds.y + bounds.height / 2, { steps: 10 });
  // Released on the row, the drag would also count as a click in a browser.
  await page.mouse.move(bounds.x, 0);
  await page.mouse.up();
}

export const SCENES: Scene[] = [
  {
    name: 'trips-logbook',
    async run(phone) {
      const { common, trips } = phone.texts;
      await phone.pressControl(common.tabs.Logbook);
      await phone.captureScreen('logbook');
      await swipeFirstRow(phone);
      await phone.captureScreen('logbook-swipe');
      await phone.pressControl(common.nextMonth);
      await phone.captureScreen('logbook-empty');
      await phone.pressControl(trips.search.open);
      await phone.fillField(trips.search.label, 'bygg');
      await phone.captureScreen('logbook-search');
      await phone.pressControl(trips.selection.start);
      await phone.pressControl(trips.selection.selectAll);
      await phone.captureScreen('logbook-selection');
      await phone.pressControl(trips.selection.change);
      await phone.captureScreen('logbook-bulk-edit');
    },
  },
  {
    name: 'trips-detail',
    async run(phone) {
      const { common, trips } = phone.texts;
      await phone.pressControl(common.tabs.Logbook);
      await phone.pressText(trips.row.untitled.work);
      await phone.captureScreen('trip-detail');
      await phone.fillField(trips.fields.distanceKm, '15');
      await phone.pressControl(common.save);
      await phone.captureScreen('trip-detail-error');
    },
  },
  {
    name: 'trips-visit',
    async run(phone) {
      const { common, trips } = phone.texts;
      await openDetailedTrip(phone);
      await phone.captureScreen('trip-with-visit');
      await phone.pressText('Mellomveien 5, Oslo');
      await phone.captureScreen('trip-visit-sheet');
      await phone.pressControl(common.done);
      await phone.pressText(trips.split.title);
      await phone.captureScreen('trip-split');
      await phone.pressControl(common.back);
      await phone.pressText(trips.trim.title);
      await phone.pressControl(trips.trim.submit);
      await phone.captureScreen('trip-trim');
    },
  },
  {
    name: 'trips-manual',
    async run(phone) {
      await phone.pressControl(phone.texts.common.tabs.Logbook);
      await phone.pressControl(phone.texts.trips.logbook.addTrip);
      await phone.captureScreen('trip-manual');
    },
  },
  {
    name: 'trips-expense',
    async run(phone) {
      const { expenses } = phone.texts;
      await openDetailedTrip(phone);
      await phone.pressControl(expenses.list.add);
      await phone.captureScreen('expense-new');
      await phone.fillField(expenses.editor.amount, '45');
      await phone.pressControl(expenses.receipt.camera);
      await phone.captureScreen('expense-receipt');
    },
  },
];
