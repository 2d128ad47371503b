import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/support/render-component';
import { AppTextInput } from './TextField';

describe('AppTextInput', () => {
  beforeEach(async () => {
    await renderComponent(<AppTextInput label="Name" value="a" onChange={jest.fn()} />);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'ab');
  });

  it('keeps typed text until the value prop catches up', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ab');
  });

  it('replaces typed text with a changed value prop', async () => {
    await screen.rerender(<AppTextInput label="Name" value="" onChange={jest.fn()} />);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
