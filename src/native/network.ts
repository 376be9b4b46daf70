import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService } from '../services/network.service';

export function createNetworkService(): NetworkService {
  // The default reachability probe polls a Google server; the app's own
  // requests already show whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // A suspended app misses changes, and a stale "offline" would block every request.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    watchConnection(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits when only details such as signal strength change.
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
