import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports whether the API at `apiUrl` is reachable, at once and after each change. */
export function subscribeToConnectivity(
  apiUrl: string,
  onChange: (isOnline: boolean) => void,
): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    // A captive portal answers 200 with its own HTML page.
    reachabilityTest: async (response) =>
      response.ok && Boolean(response.headers.get('content-type')?.includes('json')),
    // Android's own check asks a Google server, which says nothing about the club's.
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}

export function subscribeToForeground(onChange: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
