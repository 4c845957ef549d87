import type { en } from '../en';

export const schedule: typeof en.schedule = { errors: {} };
