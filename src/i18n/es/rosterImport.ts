import type { en } from '../en';

export const rosterImport: typeof en.rosterImport = { errors: {} };
