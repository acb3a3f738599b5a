import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'plan-update';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call it at module scope: the system may start the bundle for the task alone, with no view. */
export function definePlanUpdateTask(runUpdate: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runUpdate().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // If registration fails, the checks at launch and on return to the foreground remain.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}
