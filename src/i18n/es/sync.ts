import type { en } from '../en';

export const sync: typeof en.sync = { errors: {} };
