import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from './types';

const TASK_NAME = 'app.splitline.sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    defineTask(TASK_NAME, async () =>
      (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
