import type { en } from '../en';

export const media: typeof en.media = { errors: {} };
