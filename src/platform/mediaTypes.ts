import type { SharedRefType } from 'expo';

import type { MediaKind } from '@/api/schema';
import type { LocalMedia } from '@/lib/media';

export type PickerSource = 'library' | 'camera';

export interface PickOptions {
  source: PickerSource;
  /** Android's camera takes one kind per launch. */
  kinds: MediaKind[];
  /** The most files to choose from the library. Defaults to 1. */
  maxCount?: number;
}

export interface MediaPicker {
  /** Asks the user if necessary, and resolves to whether `source` may be used. */
  requestPermission(source: PickerSource): Promise<boolean>;
  /** Resolves to an empty list if the user cancels. */
  pickMedia(options: PickOptions): Promise<LocalMedia[]>;
  /** Resolves to what the camera saved, if the app was ended after launching it at `launchedAtMs`. */
  recoverCameraFiles(launchedAtMs: number): Promise<LocalMedia[]>;
}

/** A source for expo-image or expo-video. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** One frame of a video, as a source for expo-image. */
export type FrameImage = MediaSource | SharedRefType<'image'>;

export interface FrameOptions {
  frameCount: number;
  /** The largest width or height of a frame, in pixels. */
  maxEdge: number;
}

export interface FileUploadOptions {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface MediaFiles {
  /** Copies a picked file to a directory that the system does not evict, and returns its URI. */
  stageFile(sourceUri: string, fileName: string): Promise<string>;
  /** iOS moves the app's container at each update, so only a file name can be stored. */
  findStagedUri(fileName: string): Promise<string | null>;
  deleteStagedFile(fileName: string): Promise<void>;
  /** Streams a file as the multipart part `file`. Rejects only if no response arrives. */
  uploadFile(options: FileUploadOptions): Promise<{ status: number; body: string }>;
  /** Returns a source from which the video player can read `source`. */
  resolveVideoSource(source: MediaSource): Promise<MediaSource>;
  /** Returns evenly spaced frames of a video on this phone, starting with its first. */
  extractVideoFrames(uri: string, options: FrameOptions): Promise<FrameImage[]>;
  /** Erases the pictures and videos that were downloaded. */
  clearDownloadCache(): Promise<void>;
  /** Erases the picker's copies of chosen files. Staged files stay. */
  clearPickerCache(): Promise<void>;
}
