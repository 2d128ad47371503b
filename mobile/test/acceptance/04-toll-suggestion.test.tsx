import { screen } from '@testing-library/react-native';
import { buildStation, toPosition } from '@veilogg/domain/test/route-builder';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';

describe('acceptance check 4: toll suggestion', () => {
  it('creates a toll expense from the suggestion for a passed toll point', async () => {
    const phone = await renderApp({ tollPoints: [buildStation({ northM: 1000 })] });
    await pressButton('Start');
    await screen.findByRole('button', { name: 'Stop', disabled: false });
    await phone.services.location.driveRoute([toPosition({ northM: 0 }), toPosition({ northM: 2000 })]);
    await pressButton('Stop');

    await pressButton('Accept: Ring 1 Nord');

    expect(await screen.findByRole('button', { name: /^Toll, .*Ring 1 Nord/ })).toBeOnTheScreen();
    expect(await phone.listRecords('expense')).toMatchObject([{ kind: 'toll', fromSuggestion: true, amountNok: null }]);
  });
});
