import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mark } from '@/api/schema';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useAthleteSeries } from '@/hooks/useMarkSeries';
import { formatMark } from '@/lib/markFormat';
import type { MarkInput } from '@/lib/markInput';
import { isValuePlausible } from '@/lib/markValues';
import { findBest } from '@/lib/personalRecords';
import { playHaptic } from '@/platform/haptics';

import { MarkSelectors, type SelectorName } from './MarkSelectors';
import { MarkValueCard } from './MarkValueCard';
import { NumericKeypad } from './NumericKeypad';
import { useEntryLayout } from './useEntryLayout';
import { type MarkTarget, useMarkDraft } from './useMarkDraft';
import { useMarkWriter } from './useMarkWriter';

const NO_BREAK_SPACE = '\u00A0';

interface MarkFormProps {
  target: MarkTarget;
  editedMark: Mark | undefined;
}

export function MarkForm({ target, editedMark }: MarkFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const layout = useEntryLayout();
  const draft = useMarkDraft(target, editedMark);
  const { isWriting, saveMark, deleteMark } = useMarkWriter(draft, editedMark);
  const { athlete, discipline, eventChoice, parsedInput } = draft;
  const measurement = parsedInput?.measurement;
  const [openSheet, setOpenSheet] = useState<SelectorName | 'confirmation' | undefined>(
    target.disciplineId && !target.athleteId ? 'athlete' : undefined,
  );
  // An error is shown from a rejected save until the next key press.
  const [rejectedInput, setRejectedInput] = useState<MarkInput>();

  const athleteSeries = useAthleteSeries(athlete?.id);
  const history = athleteSeries.find((series) => series.discipline === discipline)?.history ?? [];
  const otherEntries = history.filter((entry) => entry.mark.id !== editedMark?.id);

  function submitDraft(): void {
    if (!athlete) return setOpenSheet('athlete');
    if (!discipline) return setOpenSheet('discipline');
    if (eventChoice.kind === 'meet' && !eventChoice.event) return setOpenSheet('event');
    if (!measurement) {
      playHaptic('error');
      return setRejectedInput(draft.input);
    }
    if (!isValuePlausible(measurement.value, discipline)) return setOpenSheet('confirmation');
    saveMark();
  }

  const fields = (
    <View style={[styles.column, layout.isSideBySide ? styles.fill : styles.tall]}>
      <MarkSelectors
        draft={draft}
        athleteSeries={athleteSeries}
        openSelector={openSheet === 'confirmation' ? undefined : openSheet}
        onOpenSelector={setOpenSheet}
      />
      <MarkValueCard
        draft={draft}
        bestMark={discipline && findBest(otherEntries, discipline)?.mark}
        error={rejectedInput === draft.input ? parsedInput?.error : undefined}
        isCompact={layout.isCompact}
      />
    </View>
  );
  const controls = (
    <View style={[styles.column, layout.isSideBySide && styles.fill]}>
      <NumericKeypad {...layout.keypad} onKeyPress={draft.pressKey} />
      <PrimaryButton
        label={t('marks.entry.save')}
        icon="check"
        isSubmitting={isWriting}
        onPress={submitDraft}
      />
    </View>
  );

  return (
    <>
      <ScreenLayout
        title={t(editedMark ? 'marks.entry.editTitle' : 'marks.newMark')}
        actions={
          editedMark && (
            <IconButton
              icon="deleteOutline"
              hue="danger"
              label={t('marks.entry.delete')}
              isDisabled={isWriting}
              onPress={deleteMark}
            />
          )
        }
        footer={!layout.isSideBySide && controls}
      >
        {layout.isSideBySide ? (
          <View style={styles.row}>
            {fields}
            {controls}
          </View>
        ) : (
          fields
        )}
      </ScreenLayout>
      {discipline && measurement && (
        <ConfirmSheet
          isOpen={openSheet === 'confirmation'}
          onClose={() => setOpenSheet(undefined)}
          title={t('marks.entry.implausibleTitle', {
            mark: formatMark(measurement, discipline).replaceAll(' ', NO_BREAK_SPACE),
          })}
          message={t('marks.entry.implausibleMessage', {
            discipline: formatDiscipline(discipline),
          })}
          cancelLabel={t('marks.entry.fixValue')}
          action={{
            label: t('marks.entry.saveAnyway'),
            icon: 'check',
            onPress() {
              setOpenSheet(undefined);
              saveMark();
            },
          }}
        />
      )}
      <DiscardGuard hasUnsavedInput={draft.isDirty && !isWriting} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  column: { gap: 8 },
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
});
