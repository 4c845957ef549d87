import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttendanceStatus } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { STATUS_APPEARANCE } from '@/theme/attendanceAppearance';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

interface AttendanceToggleProps {
  athleteName: string;
  statuses: AttendanceStatus[];
  value: AttendanceStatus | undefined;
  onToggle: (status: AttendanceStatus) => void;
}

export function AttendanceToggle({
  athleteName,
  statuses,
  value,
  onToggle,
}: AttendanceToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.toggle}>
      {statuses.map((status) => (
        <StatusCell
          key={status}
          athleteName={athleteName}
          status={status}
          isSelected={status === value}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
}

interface StatusCellProps extends Pick<AttendanceToggleProps, 'athleteName' | 'onToggle'> {
  status: AttendanceStatus;
  isSelected: boolean;
}

const StatusCell = memo(function StatusCell({
  athleteName,
  status,
  isSelected,
  onToggle,
}: StatusCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, onFill, icon, selectedIcon } = STATUS_APPEARANCE[status];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${athleteName}: ${t(`practice.statuses.${status}`)}`}
      haptic="selection"
      onPress={() => onToggle(status)}
      style={[styles.cell, isSelected && { backgroundColor: colors[fill] }]}
    >
      <Icon
        name={isSelected ? selectedIcon : icon}
        size={22}
        color={isSelected ? onFill : 'textSecondary'}
      />
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
}));
