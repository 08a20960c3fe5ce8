import { getHealth } from '@chapter/domain/sync/endpoints';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from './server-url';

/** Reports losing the network, regaining it and moving between Wi-Fi and cellular. */
export function watchNetwork(onChange: (connected: boolean) => void): void {
  // Left to itself, NetInfo tests the connection by calling Google.
  NetInfo.configure({
    reachabilityUrl: serverUrl + getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  let last: string | undefined;
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    const current = `${type} ${isConnected} ${isInternetReachable !== false}`;
    if (last !== undefined && last !== current) onChange(isConnected !== false);
    last = current;
  });
}

export function watchForeground(onChange: (inFront: boolean) => void): void {
  AppState.addEventListener('change', (state) => onChange(state === 'active'));
}
