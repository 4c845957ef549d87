import { create } from 'zustand';

import {
  DEFAULT_SETTINGS,
  readSettings,
  type Settings,
  writeSettings,
} from '@/repositories/settingsRepository';

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState(await readSettings());
}

export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  return writeSettings(useSettingsStore.getState());
}
