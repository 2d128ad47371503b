import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { buildRoutineMonths } from '../support/routine-months';

// 20 × 44.80 + 20 tolls × 30.40 + 12 × 80.01 + 14 × 23.74 + 2 × (31.36 + 96.32 + 14.34); 8 trips are private.
const EXPECTED_TOTAL_NOK = 3080.52;

it('sends a month of 60 drafts with at most 25 taps and 3 typed purposes', async () => {
  const phone = await renderApp({ now: '2026-06-01T08:00:00.000Z', records: buildRoutineMonths() });
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton(/^60 trips/);
  const purposeFields = await screen.findAllByLabelText('Purpose');
  for (const purposeField of purposeFields) await fireEvent.changeText(purposeField, 'Befaring');
  await pressButton('Confirm all');
  await pressButton('Go to the report');
  await pressButton('Generate report');
  await pressButton('Sign and generate');
  await pressButton('Send');
  await pressButton(/^E-mail from Veilogg/);
  await screen.findByText('Sent to Eksempel AS');

  // Each field takes one tap to focus.
  const tapCount = pressSpy.mock.calls.length + purposeFields.length;
  process.stdout.write(`Closing the month took ${tapCount} taps and ${purposeFields.length} typed purposes.\n`);
  expect(tapCount).toBeLessThanOrEqual(25);
  expect(purposeFields).toHaveLength(3);
  expect(await phone.listRecords('report')).toMatchObject([{ status: 'sent', totalNok: EXPECTED_TOTAL_NOK }]);
});
