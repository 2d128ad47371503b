import { AppState } from 'react-native';
import { appStateAdapter } from './app-state.adapter';

describe('appStateAdapter', () => {
  it('calls the listener for the active state only', () => {
    const listener = jest.fn();
    appStateAdapter.subscribeToForeground(listener);

    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    for (const state of ['inactive', 'background', 'active']) emitChange(state);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
