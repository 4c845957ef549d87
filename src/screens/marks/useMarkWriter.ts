import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mark } from '@/api/schema';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';
import { deleteRow, saveRow } from '@/services/syncedData';
import { showErrorToast, showToast } from '@/stores/toastStore';

import type { MarkDraft } from './useMarkDraft';

interface MarkWriter {
  /** Stays true after a successful write, while the screen is being left. */
  isWriting: boolean;
  saveMark: () => void;
  deleteMark: () => void;
}

/** Writes a complete `draft` and leaves the screen. After a failure the form stays as it is. */
export function useMarkWriter(draft: MarkDraft, editedMark: Mark | undefined): MarkWriter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWriting, setIsWriting] = useState(false);
  // One id per form makes a double tap write the same row twice.
  const [markId] = useState(() => editedMark?.id ?? createId());

  function runWrite(write: () => Promise<void>): void {
    setIsWriting(true);
    write().catch((error: unknown) => {
      setIsWriting(false);
      showErrorToast(error);
    });
  }

  function leaveWithUndo(message: string, previousMark: Mark): void {
    const restoreMark = (): void => void saveRow('marks', previousMark).catch(showErrorToast);
    showToast({ message, action: { label: t('common.undo'), onPress: restoreMark } });
    navigation.goBack();
  }

  function saveMark(): void {
    const { athlete, discipline, eventChoice, parsedInput } = draft;
    const measurement = parsedInput?.measurement;
    if (!athlete || !discipline || !measurement) return;
    runWrite(async () => {
      await saveRow('marks', {
        ...measurement,
        id: markId,
        athleteId: athlete.id,
        disciplineId: discipline.id,
        eventId: await eventChoice.ensureEvent(),
        isPR: editedMark?.isPR ?? false,
        createdAt: editedMark?.createdAt ?? new Date().toISOString(),
      });
      playHaptic('success');
      if (editedMark) leaveWithUndo(t('marks.entry.updated'), editedMark);
      else navigation.dispatch(StackActions.replace('MarkSaved', { markId }));
    });
  }

  function deleteMark(): void {
    if (!editedMark) return;
    runWrite(async () => {
      await deleteRow('marks', editedMark);
      leaveWithUndo(t('marks.entry.deleted'), editedMark);
    });
  }

  return { isWriting, saveMark, deleteMark };
}
