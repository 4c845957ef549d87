import { isWatchRunning } from '@/lib/stopwatch/watch';
import type { StorageOwner } from '@/repositories/sessionStorageKeys';
import { readWatches, writeWatches } from '@/repositories/stopwatchRepository';
import { useStopwatchStore } from '@/stores/stopwatchStore';

const SAVE_INTERVAL_MS = 1000;

/** Restores the watches of `owner`, then saves them after every action and every second. */
export function startStopwatchPersistence(owner: StorageOwner): () => void {
  let isStopped = false;

  /** Nothing is written before a successful read, which would replace the stored laps. */
  async function loadOrSaveWatches(): Promise<void> {
    const { isLoaded, watches } = useStopwatchStore.getState();
    if (isLoaded) return writeWatches(owner, watches);
    const storedWatches = await readWatches(owner);
    if (!isStopped && !useStopwatchStore.getState().isLoaded)
      useStopwatchStore.setState({ isLoaded: true, watches: storedWatches });
  }

  function updateStorage(): void {
    loadOrSaveWatches().then(
      () => useStopwatchStore.setState({ hasStorageError: false }),
      () => useStopwatchStore.setState({ hasStorageError: true }),
    );
  }

  const unsubscribe = useStopwatchStore.subscribe((state, previousState) => {
    if (previousState.isLoaded && state.watches !== previousState.watches) updateStorage();
  });
  const intervalId = setInterval(() => {
    const { watches, hasStorageError } = useStopwatchStore.getState();
    if (hasStorageError || watches.some(isWatchRunning)) updateStorage();
  }, SAVE_INTERVAL_MS);
  updateStorage();

  return () => {
    isStopped = true;
    unsubscribe();
    clearInterval(intervalId);
    useStopwatchStore.setState(useStopwatchStore.getInitialState());
  };
}
