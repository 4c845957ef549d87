import type { AttendanceStatus } from '@/api/schema';

import type { ColorName, Hue } from './colors';
import type { IconName } from './icons';

interface StatusAppearance {
  color: Hue;
  fill: ColorName;
  onFill: ColorName;
  icon: IconName;
  selectedIcon: IconName;
}

export const STATUS_APPEARANCE: Record<AttendanceStatus, StatusAppearance> = {
  present: {
    color: 'accent',
    fill: 'accent',
    onFill: 'onAccent',
    icon: 'check',
    selectedIcon: 'checkBold',
  },
  late: {
    color: 'warning',
    fill: 'warningFill',
    onFill: 'onPersonalRecord',
    icon: 'clockOutline',
    selectedIcon: 'clock',
  },
  absent: {
    color: 'danger',
    fill: 'danger',
    onFill: 'onAccent',
    icon: 'close',
    selectedIcon: 'closeBold',
  },
};
