import type { en } from '../en';

export const locker: typeof en.locker = { errors: {} };
