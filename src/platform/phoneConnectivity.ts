import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Connectivity';

export function createPhoneConnectivity(): Connectivity {
  // NetInfo would otherwise poll a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    isOnline: () => isOnline,

    subscribeToChanges(listener) {
      let reportedIsOnline = isOnline;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown.
        isOnline = isConnected !== false;
        if (isOnline !== reportedIsOnline) {
          reportedIsOnline = isOnline;
          listener();
        }
      });
    },
  };
}
