import type { en } from '../en';

export const stopwatch: typeof en.stopwatch = { errors: {} };
