import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { definePlanUpdateTask } from './planUpdateTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the task that is defined runs at most every six hours', () => {
  definePlanUpdateTask(async () => {});

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('The storage is unreadable'))],
])('the task reports "%s" to the system', async (expected, runUpdate) => {
  definePlanUpdateTask(runUpdate);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(expected);
});
