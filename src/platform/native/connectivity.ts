import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from '../types';

// The default reachability check polls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityAdapter = {
  // `isConnected` is null while the state is unknown, which must not disable the app.
  addListener: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
};
