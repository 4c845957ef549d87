import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Discipline, Lap, StopwatchSession } from '@/api/schema';
import { useDisciplines } from '@/hooks/useClubData';
import { useTodaysPractice } from '@/hooks/useTodaysPractice';
import { roundHandTime } from '@/lib/markValues';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';
import { deleteRow, saveRow } from '@/services/syncedData';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** A watch or a saved session, with the function that changes its laps. */
export interface LapSource extends Pick<
  StopwatchSession,
  'laps' | 'eventId' | 'disciplineId' | 'distanceMeters'
> {
  updateLaps: (getNextLaps: (laps: Lap[]) => Lap[]) => void;
}

interface LapEditor {
  /** The lap's own discipline, or else the flat race over the workout's distance. */
  discipline: Discipline | undefined;
  editLap: (changes: Partial<Lap>) => void;
  deleteLap: () => void;
  saveAsMark: () => void;
  isSaving: boolean;
  saveError: unknown;
}

export function useLapEditor(source: LapSource, lapIndex: number, onDone: () => void): LapEditor {
  const { t } = useTranslation();
  const { ensurePractice } = useTodaysPractice();
  const lap = source.laps[lapIndex];
  const disciplineId = lap?.disciplineId ?? source.disciplineId;
  const discipline = useDisciplines().find(({ id, key }) =>
    disciplineId ? id === disciplineId : key === `${source.distanceMeters}m`,
  );

  function editLap(changes: Partial<Lap>): void {
    source.updateLaps((laps) =>
      laps.map((other, index) => (index === lapIndex ? { ...other, ...changes } : other)),
    );
  }

  function deleteLap(): void {
    if (!lap) return;
    onDone();
    source.updateLaps((laps) => laps.filter((_, index) => index !== lapIndex));
    const restoreLap = (): void =>
      source.updateLaps((laps) => [...laps.slice(0, lapIndex), lap, ...laps.slice(lapIndex)]);
    showToast({
      message: t('stopwatch.laps.deleted'),
      action: { label: t('common.undo'), onPress: restoreLap },
    });
  }

  const saveMutation = useMutation({
    async mutationFn() {
      if (!lap?.athleteId || !discipline) return;
      const mark = {
        id: createId(),
        athleteId: lap.athleteId,
        disciplineId: discipline.id,
        eventId: source.eventId ?? (await ensurePractice()),
        value: roundHandTime(lap.ms),
        isHandTimed: true,
        isImperial: false,
        isPR: false,
        createdAt: new Date().toISOString(),
      };
      await saveRow('marks', mark);
      editLap({ markId: mark.id, disciplineId: discipline.id });
      playHaptic('success');
      onDone();
      showToast({
        message: t('stopwatch.laps.markSaved'),
        action: {
          label: t('common.undo'),
          onPress: () => deleteRow('marks', mark).catch(showErrorToast),
        },
      });
    },
  });

  return {
    discipline,
    editLap,
    deleteLap,
    saveAsMark: saveMutation.mutate,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
  };
}
