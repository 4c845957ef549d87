import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { type DateStyle, formatCalendarDate, formatTimeOfDay } from '@/lib/dates';
import { getPlatformServices } from '@/platform/platformServices';
import { useTheme } from '@/theme/ThemeContext';

import { SelectField, type SelectFieldProps } from './SelectField';

interface DateTimeFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, as on a wall clock at the club. */
  value: string;
  onChange: (value: string) => void;
  dateStyle?: DateStyle;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  dateStyle = 'fullDate',
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getPlatformServices();
  return (
    <>
      <SelectField
        {...fieldProps}
        value={
          mode === 'date'
            ? formatCalendarDate(value, dateStyle, locale)
            : formatTimeOfDay(value, locale)
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          locale={locale}
          isDark={isDark}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
