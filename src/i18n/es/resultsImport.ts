import type { en } from '../en';

export const resultsImport: typeof en.resultsImport = { errors: {} };
