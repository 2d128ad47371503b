import { fireEvent, screen, within } from '@testing-library/react-native';

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name: string): Promise<void> {
  const dialog = await screen.findByTestId('confirm-dialog');
  await fireEvent.press(await within(dialog).findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: 'Home' | 'Logbook' | 'Reports' | 'Settings'): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(name));
}
