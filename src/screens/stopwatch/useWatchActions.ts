import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CodedError } from '@/api/errors';
import { useTodaysPractice } from '@/hooks/useTodaysPractice';
import { useViewer } from '@/hooks/useViewer';
import * as watchRules from '@/lib/stopwatch/watch';
import { createId } from '@/platform/createId';
import { type HapticEffect, playHaptic } from '@/platform/haptics';
import { saveRow } from '@/services/syncedData';
import { removeWatch, replaceWatch, updateWatch, useStopwatchStore } from '@/stores/stopwatchStore';
import { showErrorToast, showToast } from '@/stores/toastStore';

export interface WatchActions {
  startRep: (touchedAtMs: number) => void;
  stopRep: (touchedAtMs: number) => void;
  recordLap: (touchedAtMs: number, athleteId?: string) => void;
  undoLastAction: () => void;
  prepareNextRep: () => void;
  saveSession: () => void;
  /** Saves the session and readies the watch for another with the same setup. */
  saveAndRepeat: () => void;
  isSaving: boolean;
}

/** `openedEventId` is the event that the stopwatch was opened from; the default is today's practice. */
export function useWatchActions(
  watch: watchRules.Watch,
  openedEventId: string | undefined,
): WatchActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useViewer();
  const { ensurePractice } = useTodaysPractice();

  function applyAction(
    haptic: HapticEffect,
    getNextWatch: (current: watchRules.Watch) => watchRules.Watch,
  ): void {
    updateWatch(watch.id, getNextWatch);
    playHaptic(haptic);
  }

  /** A watch keeps the event of its first start, also when it is saved on a later day. */
  async function ensureEventId(): Promise<string> {
    const eventId = watch.eventId ?? openedEventId ?? (await ensurePractice());
    updateWatch(watch.id, (current) => ({ ...current, eventId }));
    return eventId;
  }

  const saveMutation = useMutation({
    async mutationFn({ isRepeated }: { isRepeated: boolean }) {
      await saveRow(
        'stopwatchSessions',
        watchRules.convertToSession(watch, user.id, await ensureEventId()),
      );
      playHaptic('success');
      const isOnlyWatch = useStopwatchStore.getState().watches.length === 1;
      if (isRepeated || isOnlyWatch)
        replaceWatch(watch.id, watchRules.resetWatch(watch, createId()));
      else removeWatch(watch.id);

      const params = { sessionId: watch.id };
      if (isOnlyWatch && !isRepeated)
        navigation.dispatch(StackActions.replace('StopwatchSession', params));
      else
        showToast({
          message: t('stopwatch.saved'),
          action: {
            label: t('stopwatch.view'),
            onPress: () => navigation.navigate('StopwatchSession', params),
          },
        });
    },
    onError: showErrorToast,
  });

  return {
    startRep(touchedAtMs) {
      applyAction('medium', (current) => watchRules.startWatch(current, touchedAtMs));
      ensureEventId().catch(showErrorToast);
    },
    stopRep: (touchedAtMs) =>
      applyAction('medium', (current) => watchRules.stopWatch(current, touchedAtMs)),
    recordLap(touchedAtMs, athleteId) {
      if (watch.laps.length < watchRules.MAX_LAP_COUNT)
        applyAction('heavy', (current) => watchRules.recordLap(current, touchedAtMs, athleteId));
      else
        showErrorToast(
          new CodedError('too_many_laps', `The watch has ${watchRules.MAX_LAP_COUNT} laps`),
        );
    },
    undoLastAction: () => applyAction('selection', watchRules.undoLastAction),
    prepareNextRep: () => applyAction('selection', watchRules.prepareNextRep),
    saveSession: () => saveMutation.mutate({ isRepeated: false }),
    saveAndRepeat: () => saveMutation.mutate({ isRepeated: true }),
    isSaving: saveMutation.isPending,
  };
}
