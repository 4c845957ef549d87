import type { en } from '../en';

export const childData: typeof en.childData = { errors: {} };
