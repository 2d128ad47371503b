import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from './actions';
import { renderApp } from './render-app';
import type { TestPhone, TestPhoneOptions } from './test-phone';

export async function renderReports(options: TestPhoneOptions): Promise<TestPhone> {
  const phone = await renderApp(options);
  await openTab('Reports');
  return phone;
}

/** Resolves when the generated report is shown. */
export async function generateReport(buttonName = 'Generate report'): Promise<void> {
  await pressButton(buttonName);
  await pressButton('Sign and generate');
  await screen.findByRole('button', { name: 'Send' });
}

export async function sendReport(methodName = /^E-mail from Veilogg/): Promise<void> {
  await pressButton('Send');
  await pressButton(methodName);
}

export async function expectReportTotal(expectedText: string): Promise<void> {
  await waitFor(() => expect(screen.getByTestId('report-total')).toHaveTextContent(expectedText));
}
