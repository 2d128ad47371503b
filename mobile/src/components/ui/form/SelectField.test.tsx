import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderComponent } from '../../../../test/support/render-component';
import { SelectInput } from './SelectField';

const OPTIONS = [
  { value: '', label: 'None' },
  { value: 'car', label: 'AB12345' },
];

function VehicleSelect({ initialValue }: { initialValue: string }) {
  const [value, setValue] = useState(initialValue);
  return <SelectInput label="Vehicle" hint={`Value: "${value}"`} options={OPTIONS} value={value} onChange={setValue} />;
}

async function emitNativeSelection(index: number): Promise<void> {
  if (Platform.OS === 'ios') {
    await fireEvent.press(screen.getByLabelText('Vehicle'));
    const nativeEvent = { newIndex: index, newValue: OPTIONS[index]?.value };
    await fireEvent(screen.getByTestId('picker-Vehicle'), 'change', { nativeEvent });
  } else {
    await fireEvent(screen.getByTestId('picker-Vehicle'), 'select', { nativeEvent: { position: index } });
  }
}

describe('SelectInput', () => {
  it.each([
    ['', 1, 'car'],
    ['car', 0, ''],
  ])('from %j, reports the native index %i as %j', async (value, index, expectedValue) => {
    await renderComponent(<VehicleSelect initialValue={value} />);
    await emitNativeSelection(index);
    expect(screen.getByText(`Value: "${expectedValue}"`, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
