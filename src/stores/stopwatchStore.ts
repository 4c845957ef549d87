import { create } from 'zustand';

import type { Watch } from '@/lib/stopwatch/watch';

interface StopwatchState {
  isLoaded: boolean;
  watches: Watch[];
  selectedWatchId: string | null;
  /** The last write to storage failed. The watches keep running in memory. */
  hasStorageError: boolean;
}

export const useStopwatchStore = create<StopwatchState>(() => ({
  isLoaded: false,
  watches: [],
  selectedWatchId: null,
  hasStorageError: false,
}));

export function selectWatch(selectedWatchId: string): void {
  useStopwatchStore.setState({ selectedWatchId });
}

export function addWatch(watch: Watch): void {
  useStopwatchStore.setState(({ watches }) => ({
    watches: [...watches, watch],
    selectedWatchId: watch.id,
  }));
}

export function updateWatch(watchId: string, getNextWatch: (watch: Watch) => Watch): void {
  useStopwatchStore.setState(({ watches }) => ({
    watches: watches.map((watch) => (watch.id === watchId ? getNextWatch(watch) : watch)),
  }));
}

/** Puts `replacement` at the position of the watch with `watchId`, and selects it. */
export function replaceWatch(watchId: string, replacement: Watch): void {
  updateWatch(watchId, () => replacement);
  selectWatch(replacement.id);
}

export function removeWatch(watchId: string): void {
  useStopwatchStore.setState(({ watches }) => ({
    watches: watches.filter((watch) => watch.id !== watchId),
  }));
}
