import type { en } from '../en';

export const leaderboards: typeof en.leaderboards = { errors: {} };
