import type { en } from '../en';

export const messages: typeof en.messages = { errors: {} };
