import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { ErrorLog } from '@/ports/errorLog';
import type { Runtime } from '@/runtime/createRuntime';

const TASK_NAME = 'mesura-refresh';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the system starts the task without mounting a screen. */
export function registerBackgroundWork(openRuntime: () => Promise<Runtime>, errorLog: ErrorLog) {
  defineTask(TASK_NAME, async () => {
    try {
      const runtime = await openRuntime();
      return (await runtime.runInBackground())
        ? BackgroundTaskResult.Success
        : BackgroundTaskResult.Failed;
    } catch (error) {
      errorLog.record('background.launch', error);
      return BackgroundTaskResult.Failed;
    }
  });
  // Where background refresh is switched off, the same work happens when the app opens.
  registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch((error) =>
    errorLog.record('background.register', error),
  );
}
