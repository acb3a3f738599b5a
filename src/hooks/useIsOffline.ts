import { useNetInfo } from '@react-native-community/netinfo';

/** True only once the device reports that it has no network. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
