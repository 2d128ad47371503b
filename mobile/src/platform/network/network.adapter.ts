import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network.types';

export function createNetworkAdapter(): Network {
  // On iOS the reachability probe would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, and then a request is worth trying.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
