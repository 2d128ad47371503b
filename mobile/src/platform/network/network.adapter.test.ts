import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from './network.adapter';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describe('createNetworkAdapter', () => {
  it('switches the reachability probe off', () => {
    createNetworkAdapter();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %p as %p, whatever the reachability', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkAdapter().subscribe(listener);

    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
