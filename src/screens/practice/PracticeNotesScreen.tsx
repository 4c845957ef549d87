import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useEvent, useEventTitleFormatter } from '@/hooks/useEvents';
import type { ScreenProps } from '@/navigation/types';

import { NotesEditor } from './NotesEditor';

export function PracticeNotesScreen({ route }: ScreenProps<'PracticeNotes'>): ReactElement {
  const { t } = useTranslation();
  const event = useEvent(route.params.eventId);
  const formatEventTitle = useEventTitleFormatter();
  return (
    <ScreenLayout title={t('practice.notes.title')} overline={event && formatEventTitle(event)}>
      <NotesEditor eventId={route.params.eventId} />
    </ScreenLayout>
  );
}
