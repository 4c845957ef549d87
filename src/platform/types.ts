import type { ComponentType } from 'react';

/** Everything that differs between a phone, the browser preview and tests. */
export interface PlatformServices {
  apiUrl: string;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  fileSharer: FileSharer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Returns one value per key, in the order of `keys`. */
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic on iOS: data that must change together belongs under one key. */
  setItems(pairs: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/** Holds one session token per club. */
export interface TokenStore {
  getToken(clubId: string): Promise<string | null>;
  setToken(clubId: string, token: string): Promise<void>;
  removeToken(clubId: string): Promise<void>;
}

export interface FileSharer {
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareText(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  shareFile(file: { fileName: string; mimeType: string; uri: string }): Promise<void>;
}

/** A modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. The value has no time zone. */
  value: string;
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
