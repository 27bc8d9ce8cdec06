import NetInfo from '@react-native-community/netinfo';
import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (changed) => {
  // By default it polls Google. Our server's replies decide what is online.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    changed(isConnected !== false),
  );
};
