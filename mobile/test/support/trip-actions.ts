import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Expense, Trip } from '@veilogg/domain/records';
import { buildClaim, buildReportSource, deliverReport } from '@veilogg/domain/test/report-builders';
import { fillField, openTab, pressButton } from './actions';
import { renderApp } from './render-app';
import type { TestPhone, TestPhoneOptions } from './test-phone';

export async function renderLogbook(options: TestPhoneOptions): Promise<TestPhone> {
  const phone = await renderApp(options);
  await openTab('Logbook');
  return phone;
}

/** Opens the trip whose Logbook row matches `rowName`. */
export async function renderTripDetail(options: TestPhoneOptions, rowName = /→/): Promise<TestPhone> {
  const phone = await renderLogbook(options);
  await pressButton(rowName);
  await screen.findByLabelText('Purpose');
  return phone;
}

/** Resolves when the Logbook is shown again. */
export async function saveTrip(): Promise<void> {
  await pressButton('Save');
  await waitForLogbook();
}

export async function waitForLogbook(): Promise<void> {
  await waitFor(() => expect(screen.queryByLabelText('Purpose', { includeHiddenElements: true })).toBeNull());
}

export async function pressRadio(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(label: string, value: string): Promise<void> {
  await pressButton(label);
  await fillField(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressButton('OK');
}

/** Returns the records of an account that has sent a report with `trips`. */
export function buildReportedRecords(trips: Trip[], expenses: Expense[] = []) {
  const source = buildReportSource({ trips, expenses });
  const delivered = deliverReport(source, buildClaim(source));
  return { recipient: delivered.recipients, trip: delivered.trips, expense: expenses, report: delivered.reports };
}
