import dayjs from 'dayjs';
import { type ReactElement, useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './types';

// A day without a daylight-saving change, so that every time of day exists on it.
const REFERENCE_DATE = '2021-06-15';

export function DeviceDateTimePicker({
  mode,
  value,
  locale,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const date = useMemo(
    () => dayjs(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`).toDate(),
    [mode, value],
  );
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={date}
      locale={locale}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      onConfirm={(pickedDate) =>
        onConfirm(dayjs(pickedDate).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'))
      }
      onCancel={onCancel}
    />
  );
}
