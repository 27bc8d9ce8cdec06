import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { findWorkspace } from '../services/workspace';
import { restoreSignIn } from '../store/signInStore';

const TASK = 'chartwren-outbox';

/** The shortest that the systems allow. The default is half a day. */
const INTERVAL_MINUTES = 15;

// The system may start the app for this task alone, with no screen, so the task
// is defined as the bundle loads.
defineTask(TASK, async () => {
  await restoreSignIn();
  await findWorkspace()?.outbox.drain();
  return BackgroundTask.BackgroundTaskResult.Success;
});

void BackgroundTask.registerTaskAsync(TASK, {
  minimumInterval: INTERVAL_MINUTES,
});
