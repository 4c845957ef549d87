import type { en } from '../en';

export const club: typeof en.club = { errors: {} };
