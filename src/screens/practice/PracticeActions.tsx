import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useViewer } from '@/hooks/useViewer';

/** Without `eventId`, the screen's primary action is to start a practice. */
export function PracticeActions({ eventId }: { eventId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSee } = useViewer();
  // Rep times belong to marks, so the server would refuse the stopwatch's sessions too.
  if (!canSee('marks')) return null;
  const StopwatchButton = eventId ? PrimaryButton : Button;
  return (
    <ButtonRow>
      <Button
        icon="ruler"
        label={t('practice.marks')}
        onPress={() => navigation.navigate('MarkEntry', { eventId })}
      />
      <StopwatchButton
        icon="stopwatch"
        label={t('practice.stopwatch')}
        onPress={() => navigation.navigate('Stopwatch', { eventId })}
      />
    </ButtonRow>
  );
}
