import type { PracticeNote } from '@/api/schema';
import { useEventNotes } from '@/hooks/useRecords';
import { useIsRowPending } from '@/hooks/useSyncStatus';
import { useViewer } from '@/hooks/useViewer';
import { createId } from '@/platform/createId';
import { deleteRow, saveRow } from '@/services/syncedData';

interface PracticeNotes {
  ownNote: PracticeNote | undefined;
  isOwnNotePending: boolean;
  otherNotes: PracticeNote[];
  /** An empty `body` deletes the viewer's note. */
  saveNote: (body: string) => Promise<void>;
}

export function usePracticeNotes(eventId: string): PracticeNotes {
  const authorId = useViewer().user.id;
  const notes = useEventNotes(eventId);
  const ownNote = notes.find((note) => note.authorId === authorId);
  return {
    ownNote,
    isOwnNotePending: useIsRowPending(ownNote?.id),
    otherNotes: notes.filter((note) => note !== ownNote && note.body.trim() !== ''),
    saveNote(body) {
      const note = { id: ownNote?.id ?? createId(), eventId, authorId, body };
      return body === '' ? deleteRow('notes', note) : saveRow('notes', note);
    },
  };
}
