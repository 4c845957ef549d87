import type { en } from '../en';

export const marks: typeof en.marks = { errors: {} };
