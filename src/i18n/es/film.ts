import type { en } from '../en';

export const film: typeof en.film = { errors: {} };
