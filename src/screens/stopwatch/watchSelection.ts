import { CodedError } from '@/api/errors';
import type { StopwatchMode } from '@/api/schema';
import { createWatch, MAX_WATCH_COUNT, type Watch } from '@/lib/stopwatch/watch';
import { createId } from '@/platform/createId';
import {
  addWatch,
  removeWatch,
  replaceWatch,
  selectWatch,
  useStopwatchStore,
} from '@/stores/stopwatchStore';
import { showErrorToast } from '@/stores/toastStore';

export function openNewWatch(mode: StopwatchMode): void {
  if (useStopwatchStore.getState().watches.length < MAX_WATCH_COUNT)
    addWatch(createWatch(createId(), mode));
  else showErrorToast(new CodedError('too_many_watches', `${MAX_WATCH_COUNT} watches are open`));
}

/** A watch that has been started keeps its mode, so another watch is selected or opened for `mode`. */
export function switchMode(watch: Watch, mode: StopwatchMode): void {
  if (watch.mode === mode) return;
  const otherWatch = useStopwatchStore.getState().watches.find((other) => other.mode === mode);
  if (watch.reps.length === 0) replaceWatch(watch.id, { ...watch, mode });
  else if (otherWatch) selectWatch(otherWatch.id);
  else openNewWatch(mode);
}

export function discardWatch(watch: Watch): void {
  if (useStopwatchStore.getState().watches.length > 1) removeWatch(watch.id);
  else replaceWatch(watch.id, createWatch(createId(), watch.mode));
}
