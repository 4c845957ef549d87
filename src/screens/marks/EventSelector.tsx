import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldPair } from '@/components/marks/FieldPair';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/useLocale';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { formatCalendarDate } from '@/lib/dates';
import { getEventDate } from '@/lib/eventDates';

import type { EventChoice } from './useEventChoice';

const EVENT_KINDS = ['meet', 'practice'] as const;
const UNSTARTED_PRACTICE = 'unstartedPractice';

interface EventSelectorProps {
  choice: EventChoice;
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export function EventSelector({
  choice,
  isOpen,
  onOpen,
  onClose,
}: EventSelectorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { club } = useViewer();
  const { formatEventTitle } = useMarkLabels();
  const { kind, event, candidates } = choice;
  const eventOptions = useMemo(
    () =>
      candidates.map((candidate) => ({
        value: candidate.id,
        label: formatEventTitle(candidate),
        caption: formatCalendarDate(getEventDate(candidate, club), 'fullDate', locale),
      })),
    [candidates, formatEventTitle, club, locale],
  );
  const todayOption = {
    value: UNSTARTED_PRACTICE,
    label: t('common.eventKinds.practice'),
    caption: t('common.today'),
  };
  const canStartPractice = kind === 'practice' && !choice.hasPracticeToday;

  function getFieldTexts(): { label: string; value: string } {
    if (!event && kind === 'meet')
      return { label: t('common.eventKinds.meet'), value: t('common.choose') };
    if (!event) return { label: todayOption.caption, value: todayOption.label };
    const date = getEventDate(event, club);
    return {
      label: date === today ? t('common.today') : formatCalendarDate(date, 'weekdayAndDay', locale),
      value: formatEventTitle(event),
    };
  }

  function addMeet(): void {
    onClose();
    navigation.navigate('EventEditor', { kind: 'meet', date: today });
  }

  return (
    <>
      <FieldPair growingIndex={0}>
        <SegmentedControl
          isContentSized
          label={t('marks.meetOrPractice')}
          options={EVENT_KINDS.map((value) => ({ value, label: t(`common.eventKinds.${value}`) }))}
          value={kind}
          onChange={choice.selectKind}
          style={styles.field}
        />
        <SelectField
          testID="mark-event"
          {...getFieldTexts()}
          onPress={onOpen}
          style={styles.field}
        />
      </FieldPair>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(`marks.entry.chooseEvent.${kind}`)}
        options={canStartPractice ? [todayOption, ...eventOptions] : eventOptions}
        selected={event?.id ?? UNSTARTED_PRACTICE}
        onSelect={(value) => choice.selectEvent(value === UNSTARTED_PRACTICE ? undefined : value)}
        emptyMessage={t('marks.entry.noMeets')}
        footer={
          kind === 'meet' && (
            <Button label={t('marks.entry.addMeet')} icon="add" onPress={addMeet} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
