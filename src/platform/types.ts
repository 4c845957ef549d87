import type { ComponentType } from 'react';

import type { DocumentPicker } from './documentTypes';
import type { MediaFiles, MediaPicker } from './mediaTypes';
import type { PushGateway } from './pushGateway';

/** Everything that differs between a phone, the browser preview and tests. */
export interface PlatformServices {
  apiUrl: string;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  backgroundScheduler: BackgroundScheduler;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  mediaPicker: MediaPicker;
  mediaFiles: MediaFiles;
  pushGateway: PushGateway;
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

/** Holds secrets. A session's token has its club's id as `key`. */
export interface TokenStore {
  getToken(key: string): Promise<string | null>;
  setToken(key: string, token: string): Promise<void>;
  removeToken(key: string): Promise<void>;
}

export interface BackgroundScheduler {
  /**
   * Has the system run `task` periodically; `task` resolves to its success. It must be called
   * while the bundle is evaluated, because a headless launch mounts no component.
   */
  registerTask(task: () => Promise<boolean>): Promise<void>;
}

export interface FileSharer {
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareText(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Takes ownership of the temporary file at `uri`. */
  shareFile(file: { fileName: string; mimeType: string; uri: string }): Promise<void>;
  /** Prints the HTML document `html` to US Letter pages with half-inch margins. */
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
  /** Opens the share sheet with plain text instead of a file. */
  shareMessage(message: string): Promise<void>;
  /** Erases the app's copy of the last shared file. */
  clearSharedFiles(): Promise<void>;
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
