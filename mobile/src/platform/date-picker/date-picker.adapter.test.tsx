import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../test/support/render-component';
import { NativeDatePicker } from './date-picker.adapter';
import type { DatePickerMode } from './date-picker.types';

// The Android build of the library requires its native modules on import. The iOS build runs as it is.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
);

async function renderPicker(mode: DatePickerMode, value: string) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderComponent(<NativeDatePicker mode={mode} title="Start" value={value} {...callbacks} />);
  return callbacks;
}

function selectInstant(instant: string) {
  return fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
}

function defineIosTests() {
  it('displays the value in the Europe/Oslo zone', async () => {
    await renderPicker('time', '02:30');
    expect(screen.getByTestId('date-picker').props).toMatchObject({
      timeZoneName: 'Europe/Oslo',
      date: Date.parse('2026-01-15T01:30Z'),
    });
  });

  it('confirms the Oslo date of the selected instant on Done', async () => {
    const { onConfirm } = await renderPicker('date', '2026-04-01');
    await selectInstant('2026-04-30T22:30Z');
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([['2026-05-01']]);
  });

  it('discards the selection on Close', async () => {
    const { onConfirm, onDismiss } = await renderPicker('date', '2026-04-01');
    await selectInstant('2026-04-30T22:30Z');
    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}

function buildPicker(onConfirm = jest.fn()) {
  return <NativeDatePicker mode="time" title="Start" value="02:30" onConfirm={onConfirm} onDismiss={jest.fn()} />;
}

function defineAndroidTests() {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
  beforeEach(() => jest.clearAllMocks());

  it('opens a 24-hour dialog in the Europe/Oslo zone', async () => {
    await render(buildPicker());
    expect(open.mock.lastCall?.[0]).toMatchObject({
      mode: 'time',
      is24Hour: true,
      timeZoneName: 'Europe/Oslo',
      value: new Date('2026-01-15T01:30Z'),
    });
  });

  it('confirms the Oslo time of the selected instant', async () => {
    const onConfirm = jest.fn();
    await render(buildPicker(onConfirm));
    const date = new Date('2026-01-14T23:05Z');
    open.mock.lastCall?.[0].onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } }, date);
    expect(onConfirm.mock.calls).toEqual([['00:05']]);
  });

  it('does not reopen the dialog on a render', async () => {
    await render(buildPicker());
    await screen.rerender(buildPicker());
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await render(buildPicker());
    await screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('time');
  });
}

describe('NativeDatePicker', Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
