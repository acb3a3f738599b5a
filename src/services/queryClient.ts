import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

function connectManagersToDevice(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS is "inactive" under a system dialog, which is not a return from the background.
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function createQueryClient(): QueryClient {
  connectManagersToDevice();
  // A call fails at once instead of pausing or retrying, so that the screen can offer Retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
