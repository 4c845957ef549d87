import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Form } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { listWeekDates } from '@/lib/schedule/calendar';
import { type EventFormValues, listOccurrenceDates } from '@/lib/schedule/eventForm';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { capitalizeText } from './capitalizeText';
import { useIsNarrowWindow, WEEK_ROW_PADDING } from './useIsNarrowWindow';

export function RepeatFields({ form }: { form: Form<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const isNarrowWindow = useIsNarrowWindow();
  const { isRepeating, startDate, extraWeekdays } = form.values;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = extraWeekdays.filter((other) => other !== weekday);
    void form.setFieldValue(
      'extraWeekdays',
      extraWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday],
    );
  }

  function renderWeekday(date: string, weekday: number): ReactElement {
    const isChecked = date === startDate || extraWeekdays.includes(weekday);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={formatCalendarDate(date, 'fullWeekday', locale)}
        aria-checked={isChecked}
        disabled={date === startDate}
        haptic="selection"
        onPress={() => toggleWeekday(weekday)}
        style={[styles.weekdayTarget, isNarrowWindow && styles.wideWeekdayTarget]}
      >
        <View style={[styles.weekday, isChecked && styles.checkedWeekday]}>
          <Text variant="label" color={isChecked ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
            {capitalizeText(formatCalendarDate(date, 'weekday', locale))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('schedule.editor.repeat')}
        subtitle={
          isRepeating
            ? t('schedule.eventCount', { count: listOccurrenceDates(form.values).length })
            : undefined
        }
        leading={<IconTile icon="repeat" hue="sprints" />}
        isOn={isRepeating}
        onChange={(isOn) => void form.setFieldValue('isRepeating', isOn)}
      />
      {isRepeating && (
        <View style={styles.fields}>
          <View style={[styles.weekdays, isNarrowWindow && styles.wrappedWeekdays]}>
            {listWeekDates(startDate).map(renderWeekday)}
          </View>
          <FormDateTimeField
            form={form}
            name="repeatUntil"
            mode="date"
            label={t('schedule.editor.repeatUntil')}
            style={styles.endField}
          />
        </View>
      )}
    </ListCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fields: { paddingHorizontal: WEEK_ROW_PADDING, paddingTop: 8 },
  weekdays: { flexDirection: 'row' },
  wrappedWeekdays: { flexWrap: 'wrap', paddingHorizontal: 5 },
  weekdayTarget: { flexGrow: 1, flexBasis: 0, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  wideWeekdayTarget: { flexGrow: 0, flexBasis: '25%' },
  weekday: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  checkedWeekday: { backgroundColor: colors.accent },
  endField: { margin: 8, marginBottom: 10 },
}));
