import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { AttendanceStatus, Member } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { PRESSED_OPACITY } from '@/components/ui/Touchable';
import { playHaptic } from '@/platform/haptics';
import { useSyncStore } from '@/stores/syncStore';
import { showErrorToast } from '@/stores/toastStore';
import { STATUS_APPEARANCE } from '@/theme/attendanceAppearance';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { selectAttendance, toggleStatus } from './attendanceActions';
import type { RollCallLabels } from './useRollCallLabels';

interface AttendanceToggleProps {
  eventId: string;
  athlete: Member;
  statuses: AttendanceStatus[];
  labels: RollCallLabels;
}

export function AttendanceToggle({
  eventId,
  athlete,
  statuses,
  labels,
}: AttendanceToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.toggle}>
      {statuses.map((status) => (
        <StatusCell
          key={status}
          eventId={eventId}
          athleteId={athlete.id}
          status={status}
          label={`${athlete.name}: ${labels.statuses[status]}`}
        />
      ))}
    </View>
  );
}

interface StatusCellProps {
  eventId: string;
  athleteId: string;
  status: AttendanceStatus;
  label: string;
}

/** Shows a press with a tint. A roster has hundreds of cells, and Touchable costs more to render. */
function StatusCell({ eventId, athleteId, status, label }: StatusCellProps): ReactElement {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const isSelected = useSyncStore(
    (state) => selectAttendance(state, eventId, athleteId)?.status === status,
  );
  const { color, fill, onFill, icon, selectedIcon } = STATUS_APPEARANCE[status];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => {
        playHaptic('selection');
        toggleStatus(eventId, athleteId, status).catch(showErrorToast);
      }}
      style={({ pressed }) => [
        styles.cell,
        pressed && { backgroundColor: hues[color].tint },
        isSelected && { backgroundColor: colors[fill] },
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={isSelected ? selectedIcon : icon}
        size={22}
        color={isSelected ? onFill : 'textSecondary'}
      />
    </Pressable>
  );
}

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
  pressed: { opacity: PRESSED_OPACITY },
}));
