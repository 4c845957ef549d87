import type { en } from '../en';

export const dataExport: typeof en.dataExport = { errors: {} };
