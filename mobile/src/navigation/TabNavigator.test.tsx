import { screen } from '@testing-library/react-native';
import { openTab } from '../../test/support/actions';
import { pressStart } from '../../test/support/recording-actions';
import { renderApp } from '../../test/support/render-app';

test('the Home tab shows a running trip while another tab is open', async () => {
  await renderApp();
  await pressStart();

  await openTab('Logbook');

  expect(screen.getByLabelText('On the road')).toBeOnTheScreen();
});
