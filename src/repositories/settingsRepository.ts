import type { Locale, PushCategory } from '@/api/schema';

import { readJson, STORAGE_FORMAT_VERSION, writeJson } from './jsonStorage';

const SETTINGS_KEY = `${STORAGE_FORMAT_VERSION}:settings`;

export interface Settings {
  language: Locale | 'system';
  theme: 'dark' | 'light' | 'system';
  mutedPushCategories: PushCategory[];
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  mutedPushCategories: [],
};

export async function readSettings(): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await readJson<Settings>(SETTINGS_KEY)) };
}

export function writeSettings(settings: Settings): Promise<void> {
  return writeJson(SETTINGS_KEY, settings);
}
