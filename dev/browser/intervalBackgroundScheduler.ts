import type { BackgroundScheduler } from '@/platform/types';

const INTERVAL_MS = 15 * 60 * 1000;

/** A browser cannot wake a closed page, so the task runs only while the page is open. */
export const intervalBackgroundScheduler: BackgroundScheduler = {
  async registerTask(task) {
    setInterval(() => void task(), INTERVAL_MS);
  },
};
