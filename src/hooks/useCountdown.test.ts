import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts the time that passed while timers were stopped', () => {
  const { result } = renderHook(() => useCountdown(60));

  jest.setSystemTime(Date.now() + 44_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.secondsLeft).toBe(15);
});

test('starts again after it has ended', () => {
  const { result } = renderHook(() => useCountdown(60));
  act(() => jest.advanceTimersByTime(90_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.secondsLeft).toBe(59);
});
