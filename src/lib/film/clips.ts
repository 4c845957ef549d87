import type { Annotation, Capacity, Clip, Event } from '@/api/schema';

import type { Pair } from './paneLayout';
import type { PendingUpload } from '../uploads';

// These stand in for what the picker did not report, until a player or the server has read the file.
const ASSUMED_FRAME_RATE = 30;
const ASSUMED_SIZE = { width: 1080, height: 1920 };

/** A clip on the server, or with `upload` one that is still on this phone. */
export interface LibraryClip extends Omit<Clip, 'ownerId'> {
  upload?: PendingUpload<'clip'>;
}

export interface AnnotationEdit {
  op: 'insert' | 'delete';
  clipId: string;
  annotation: Annotation;
}

/** An edit that the server has not confirmed. */
export interface AnnotationChange extends AnnotationEdit {
  clientId: string;
}

export function convertUploadToClip(upload: PendingUpload<'clip'>): LibraryClip {
  const [file] = upload.files;
  if (!file) throw new Error(`Upload ${upload.id} has no file`);
  return {
    id: upload.id,
    title: upload.target.title,
    athleteId: upload.target.athleteId,
    createdAt: upload.createdAt,
    media: {
      storageKey: file.storageKey,
      kind: 'video',
      state: 'processing',
      width: file.width || ASSUMED_SIZE.width,
      height: file.height || ASSUMED_SIZE.height,
      durationMs: file.durationMs,
      frameRate: ASSUMED_FRAME_RATE,
      frameCount: 0,
    },
    isComposite: false,
    sourceDates: [],
    annotations: [],
    sharedWith: [],
    watchedBy: [],
    upload,
  };
}

/** Applying a change that `clip` already contains is harmless. */
export function applyAnnotationChanges<Item extends Pick<Clip, 'id' | 'annotations'>>(
  clip: Item,
  changes: readonly AnnotationChange[],
): Item {
  return changes
    .filter((change) => change.clipId === clip.id)
    .reduce((current, { op, annotation }) => {
      const others = current.annotations.filter(({ id }) => id !== annotation.id);
      return { ...current, annotations: op === 'insert' ? [...others, annotation] : others };
    }, clip);
}

/** Returns the event during which `clip` was added. A composite is dated by its render, so it has none. */
export function findClipEvent(
  clip: Pick<Clip, 'createdAt' | 'isComposite'>,
  events: readonly Event[],
): Event | undefined {
  if (clip.isComposite) return undefined;
  const createdMs = Date.parse(clip.createdAt);
  return events.find(
    ({ startsAt, endsAt, isCancelled }) =>
      !isCancelled && Date.parse(startsAt) <= createdMs && createdMs <= Date.parse(endsAt),
  );
}

/** Adds or removes `clipId`. A third clip replaces the one that was picked first. */
export function toggleSelection(selectedIds: readonly string[], clipId: string): string[] {
  return selectedIds.includes(clipId)
    ? selectedIds.filter((id) => id !== clipId)
    : [...selectedIds.slice(-1), clipId];
}

export function getTrackLetter(trackIndex: number): string {
  return trackIndex === 0 ? 'A' : 'B';
}

export function getPairItem<Item>([first, second]: Pair<Item>, trackIndex: number): Item {
  return trackIndex === 0 ? first : second;
}

export function countFreeSlots({ renderSlots, runningCount }: Capacity): number {
  return Math.max(0, renderSlots - runningCount);
}
