import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { createQueryClient } from '../services/queryClient';
import { StoresContext } from '../stores/storesContext';
import { useSyncTriggers } from './useSyncTriggers';

const reportNetwork = (isConnected) =>
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
const reportAppState = (status) => act(() => AppState.addEventListener.mock.lastCall[1](status));

function renderTriggers() {
  createQueryClient();
  const auth = createStore(() => ({ session: null }));
  const synchronize = jest.fn();
  renderHook(() => useSyncTriggers(synchronize), {
    wrapper: ({ children }) => <StoresContext value={{ auth }}>{children}</StoresContext>,
  });
  return { auth, synchronize };
}

test('runs on mount and at sign-in', () => {
  const { auth, synchronize } = renderTriggers();

  act(() => auth.setState({ session: { accountId: 'account' } }));

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('runs when the network returns, not when it is lost', () => {
  const { synchronize } = renderTriggers();

  reportNetwork(false);
  expect(synchronize).toHaveBeenCalledTimes(1);
  reportNetwork(true);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('runs on return from the background, not from a system dialog', () => {
  const { synchronize } = renderTriggers();
  reportAppState('active');
  synchronize.mockClear();

  ['inactive', 'active', 'background', 'active'].forEach(reportAppState);

  expect(synchronize).toHaveBeenCalledTimes(1);
});
