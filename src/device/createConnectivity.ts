import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Connectivity';

export function createConnectivity(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Connectivity {
  // The reachability test polls a third-party host. Without it, `isInternetReachable` is always
  // false on iOS, which leaves `isConnected`.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return netInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that a request settles it.
        const isOnline = isConnected ?? true;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
