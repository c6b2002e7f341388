import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../connectivity';

export function createNativeConnectivity(apiUrl: string): ConnectivityService {
  // The default URL is Google's. NetInfo sends no request before its first listener.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    // An error status also proves that the phone is online.
    reachabilityTest: async () => true,
  });

  return {
    // Null means not yet known, and must not hold requests back.
    watchOnlineState: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
