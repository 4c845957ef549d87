import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrainingGroup } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useActiveAthletes } from '@/hooks/useMembers';
import { useEventAttendance } from '@/hooks/useRecords';
import type { Watch, WatchSetup } from '@/lib/stopwatch/watch';
import { updateWatch } from '@/stores/stopwatchStore';

const COMMON_DISTANCES_METERS = [100, 200, 400, 800, 1600];
const MAX_TITLE_LENGTH = 40;

interface WatchSetupSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
  watch: Watch;
  eventId: string | undefined;
}

function parseCount(text: string): number | undefined {
  return Number(text.replace(/\D/g, '')) || undefined;
}

/** Every edit applies at once, so closing the sheet loses nothing. */
export function WatchSetupSheet({
  isOpen,
  onClose,
  onDiscard,
  watch,
  eventId,
}: WatchSetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isAthleteSheetOpen, setIsAthleteSheetOpen] = useState(false);
  const athletes = useActiveAthletes();
  const absentIds = useEventAttendance(eventId ?? '')
    .filter(({ status }) => status === 'absent')
    .map(({ athleteId }) => athleteId);
  const groups = [...new Set(athletes.flatMap(({ group }) => group ?? []))];
  const isRelay = watch.mode === 'relay';

  function editSetup(changes: Partial<WatchSetup>): void {
    updateWatch(watch.id, (current) => ({ ...current, ...changes }));
  }

  function selectGroup(group: TrainingGroup): void {
    const runners = athletes.filter(
      (athlete) => athlete.group === group && !absentIds.includes(athlete.id),
    );
    editSetup({ athleteIds: runners.map(({ id }) => id), title: t(`common.groups.${group}`) });
  }

  function toggleAthlete(athleteId: string): void {
    const otherIds = watch.athleteIds.filter((id) => id !== athleteId);
    editSetup({
      athleteIds: otherIds.length < watch.athleteIds.length ? otherIds : [...otherIds, athleteId],
    });
  }

  return (
    <>
      <BottomSheet isOpen={isOpen} onClose={onClose} title={t('stopwatch.setup.title')}>
        {!isRelay && (
          <View>
            <SelectField
              label={t('stopwatch.setup.runners')}
              value={t('stopwatch.setup.runnerCount', { count: watch.athleteIds.length })}
              onPress={() => setIsAthleteSheetOpen(true)}
            />
            <ChipRow>
              {groups.map((group) => (
                <Chip
                  key={group}
                  dotHue={group}
                  label={t(`common.groups.${group}`)}
                  isSelected={watch.title === t(`common.groups.${group}`)}
                  onPress={() => selectGroup(group)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <View>
          <View style={styles.fieldRow}>
            <TextField
              label={t(isRelay ? 'stopwatch.setup.legDistance' : 'stopwatch.setup.distance')}
              inputMode="numeric"
              maxLength={5}
              value={String(watch.distanceMeters ?? '')}
              onChangeText={(text) => editSetup({ distanceMeters: parseCount(text) })}
              style={styles.field}
            />
            {!isRelay && (
              <TextField
                label={t('stopwatch.setup.repCount')}
                inputMode="numeric"
                maxLength={2}
                value={String(watch.plannedRepCount ?? '')}
                onChangeText={(text) => editSetup({ plannedRepCount: parseCount(text) })}
                style={styles.field}
              />
            )}
          </View>
          <ChipRow>
            {COMMON_DISTANCES_METERS.map((meters) => (
              <Chip
                key={meters}
                label={t('stopwatch.distance', { meters })}
                isSelected={watch.distanceMeters === meters}
                onPress={() => editSetup({ distanceMeters: meters })}
              />
            ))}
          </ChipRow>
        </View>
        <TextField
          label={t('stopwatch.setup.name')}
          placeholder={t('stopwatch.setup.namePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          value={watch.title ?? ''}
          onChangeText={(title) => editSetup({ title })}
        />
        <PrimaryButton label={t('common.done')} icon="check" onPress={onClose} />
        <TextButton
          hue="danger"
          icon="deleteOutline"
          label={t('stopwatch.setup.discard')}
          isDisabled={!isOpen}
          onPress={onDiscard}
        />
      </BottomSheet>
      <AthleteSheet
        isOpen={isAthleteSheetOpen}
        onClose={() => setIsAthleteSheetOpen(false)}
        selected={watch.athleteIds}
        onSelect={toggleAthlete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
});
