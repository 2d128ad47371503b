import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../../test/support/render-component';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

describe('Sheet', () => {
  beforeEach(() =>
    renderComponent(
      <>
        <AppText>Covered</AppText>
        <Sheet title="Title" onDismiss={jest.fn()}>
          <AppText>Content</AppText>
        </Sheet>
      </>,
    ),
  );

  it('hides the covered screen from screen readers', () => {
    expect(screen.getByText('Content')).toBeOnTheScreen();
    expect(screen.queryByText('Covered')).toBeNull();
  });

  it("limits its height in points, which Paper's iOS surface needs", () => {
    expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: Dimensions.get('window').height - 24 });
  });
});
