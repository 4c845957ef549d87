import { create } from 'zustand';

import type { Session } from '@/api/schema';
import { readJson, writeJson } from '@/repositories/jsonStorage';
import { getCacheKey } from '@/repositories/sessionStorageKeys';

import { showErrorToast } from './toastStore';

export const useSelectedChildStore = create<{ athleteId: string | null }>(() => ({
  athleteId: null,
}));

export function selectChild(athleteId: string): void {
  useSelectedChildStore.setState({ athleteId });
}

/** Restores the selection of `session` and stores each later one. Returns the stop function. */
export function startSelectedChildPersistence(session: Session): () => void {
  const key = getCacheKey(session, 'selectedChild');
  let isStopped = false;
  readJson<string>(key).then((athleteId) => {
    if (athleteId && !isStopped && !useSelectedChildStore.getState().athleteId)
      selectChild(athleteId);
  }, showErrorToast);
  const unsubscribe = useSelectedChildStore.subscribe(({ athleteId }) => {
    writeJson(key, athleteId).catch(showErrorToast);
  });
  return () => {
    isStopped = true;
    unsubscribe();
    useSelectedChildStore.setState({ athleteId: null });
  };
}
