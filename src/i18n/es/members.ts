import type { en } from '../en';

export const members: typeof en.members = { errors: {} };
