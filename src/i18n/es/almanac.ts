import type { en } from '../en';

export const almanac: typeof en.almanac = { errors: {} };
