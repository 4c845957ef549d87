import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarksHiddenState } from '@/components/marks/MarksHiddenState';
import { SeasonSkeleton } from '@/components/marks/SeasonSkeleton';
import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useMarks } from '@/hooks/useRecords';
import { useLoadStatus } from '@/hooks/useSyncStatus';
import { useViewer } from '@/hooks/useViewer';
import type { RootStackParamList, ScreenProps } from '@/navigation/types';

import { MarkForm } from './MarkForm';
import { MissingMarkScreen } from './MissingMarkScreen';

export function MarkEntryScreen({ route }: ScreenProps<'MarkEntry'>): ReactElement {
  const { t } = useTranslation();
  const { canSee } = useViewer();
  const status = useLoadStatus();
  const hasRoster = useLoadStatus('today') === 'ready';
  // Without the earlier marks a PR badge may be wrong, but the new mark can still be recorded.
  const isLoaded = status === 'ready' || (status === 'failed' && hasRoster);
  if (isLoaded && canSee('marks')) return <LoadedMarkEntry {...route.params} />;
  return (
    <ScreenLayout title={t('marks.newMark')}>
      <SyncedDataBoundary skeleton={<SeasonSkeleton tileCount={2} />}>
        <MarksHiddenState />
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}

function LoadedMarkEntry({
  markId,
  ...target
}: NonNullable<RootStackParamList['MarkEntry']>): ReactElement {
  const marks = useMarks();
  // The form keeps the mark as it was opened, which is also what Undo restores.
  const [editedMark] = useState(() => marks.find((mark) => mark.id === markId));
  if (markId && !editedMark) return <MissingMarkScreen />;
  return <MarkForm target={target} editedMark={editedMark} />;
}
