import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/hooks/useLocale';
import { useMember } from '@/hooks/useMembers';
import { getDisciplineName } from '@/lib/disciplines';
import { isValueInRange, isValuePlausible, roundHandTime } from '@/lib/markValues';
import { formatHandTime, formatLapTime } from '@/lib/stopwatch/timeFormat';

import { type LapSource, useLapEditor } from './useLapEditor';

interface LapSheetProps {
  isOpen: boolean;
  onClose: () => void;
  source: LapSource;
  lapIndex: number;
  hasMark: boolean;
}

/** Assigns a lap to an athlete and a discipline, and saves it as a hand-timed mark. */
export function LapSheet({
  isOpen,
  onClose,
  source,
  lapIndex,
  hasMark,
}: LapSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const [openPicker, setOpenPicker] = useState<'athlete' | 'discipline' | null>(null);
  const { ms = 0, rep = 1, athleteId, markId } = source.laps[lapIndex] ?? {};
  const athlete = useMember(athleteId);
  const { discipline, editLap, deleteLap, saveAsMark, isSaving, saveError } = useLapEditor(
    source,
    lapIndex,
    onClose,
  );
  const isAssigned = athlete !== undefined && discipline !== undefined;
  const isImplausible = isAssigned && !isValuePlausible(roundHandTime(ms), discipline);
  const hint = t(isAssigned ? 'stopwatch.laps.markHint' : 'stopwatch.laps.markNeeds');

  function editMark(): void {
    onClose();
    navigation.navigate('MarkEntry', { markId });
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={formatLapTime(ms)}
        subtitle={hasMark ? athlete?.name : t('stopwatch.rep', { number: rep })}
      >
        {hasMark ? (
          <PrimaryButton label={t('stopwatch.laps.editMark')} icon="edit" onPress={editMark} />
        ) : (
          <>
            <SelectField
              label={t('stopwatch.laps.athlete')}
              value={athlete?.name ?? t('common.choose')}
              onPress={() => setOpenPicker('athlete')}
            />
            <SelectField
              label={t('stopwatch.laps.discipline')}
              value={discipline ? getDisciplineName(discipline, locale) : t('common.choose')}
              onPress={() => setOpenPicker('discipline')}
            />
            <Text variant="bodySmall" color={isImplausible ? 'warning' : 'textSecondary'}>
              {isImplausible ? t('stopwatch.laps.implausible') : hint}
            </Text>
            <InlineError message={saveError ? getErrorMessage(saveError) : null} />
            <PrimaryButton
              label={t(isImplausible ? 'stopwatch.laps.saveAnyway' : 'stopwatch.laps.saveAsMark', {
                time: formatHandTime(ms),
              })}
              icon="check"
              isDisabled={!isAssigned || !isValueInRange(roundHandTime(ms), 'seconds')}
              isSubmitting={isSaving}
              onPress={saveAsMark}
            />
          </>
        )}
        <TextButton
          hue="danger"
          icon="deleteOutline"
          label={t('stopwatch.laps.delete')}
          isDisabled={!isOpen}
          onPress={deleteLap}
        />
      </BottomSheet>
      <AthleteSheet
        isOpen={openPicker === 'athlete'}
        onClose={() => setOpenPicker(null)}
        selected={athleteId}
        onSelect={(id) => editLap({ athleteId: id })}
      />
      <DisciplineSheet
        isOpen={openPicker === 'discipline'}
        onClose={() => setOpenPicker(null)}
        unit="seconds"
        selectedId={discipline?.id}
        onSelect={(disciplineId) => editLap({ disciplineId })}
      />
    </>
  );
}
