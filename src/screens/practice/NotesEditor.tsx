import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { PracticeNote } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMember } from '@/hooks/useMembers';

import { usePracticeNotes } from './usePracticeNotes';

const MAX_NOTE_LENGTH = 10_000;

/** Saves the viewer's note on every keystroke, and lists the notes of the other coaches. */
export function NotesEditor({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { ownNote, isOwnNotePending, otherNotes, saveNote } = usePracticeNotes(eventId);
  // A failed save reverts the row, and must not revert the field.
  const [typedBody, setTypedBody] = useState<string>();
  const [saveError, setSaveError] = useState<string>();
  const body = typedBody ?? ownNote?.body ?? '';
  const savedHint = t(isOwnNotePending ? 'practice.notes.savedOnPhone' : 'practice.notes.synced');

  function updateBody(newBody: string): void {
    setTypedBody(newBody);
    saveNote(newBody).then(
      () => setSaveError(undefined),
      (error: unknown) => setSaveError(getErrorMessage(error)),
    );
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={!ownNote && otherNotes.length === 0}
        label={t('practice.notes.own')}
        placeholder={t('practice.notes.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={body}
        onChangeText={updateBody}
        hint={ownNote ? savedHint : t('practice.notes.hint')}
        error={saveError}
      />
      {saveError ? (
        <Button icon="retry" label={t('common.tryAgain')} onPress={() => updateBody(body)} />
      ) : null}
      {otherNotes.length > 0 && (
        <Section title={t('practice.notes.others')}>
          <View style={styles.stack}>
            {otherNotes.map((note) => (
              <OtherNote key={note.id} note={note} />
            ))}
          </View>
        </Section>
      )}
      <DiscardGuard hasUnsavedInput={saveError !== undefined} />
    </>
  );
}

function OtherNote({ note }: { note: PracticeNote }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const authorName = useMember(note.authorId)?.name ?? t('common.roles.coach');
  return (
    <Card style={styles.stack}>
      <View style={styles.author}>
        <Avatar name={authorName} />
        <View style={styles.authorTexts}>
          <Text variant="bodySemibold">{authorName}</Text>
          <Text variant="caption" color="textSecondary">
            {`${formatRelativeDay(note.changedAt)} · ${formatInstant(note.changedAt, 'time')}`}
          </Text>
        </View>
      </View>
      <Text selectable>{note.body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  authorTexts: { flex: 1 },
});
