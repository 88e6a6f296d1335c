import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '..';

// By default NetInfo polls a Google host. The app's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
