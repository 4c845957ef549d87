import { useViewer } from '@/hooks/useViewer';

import type { TabParamList } from './types';

const STAFF_TABS = ['Practice', 'Almanac', 'Messages', 'Schedule', 'More'] as const;
const FAMILY_TABS = ['Locker', 'Progress', 'Timeline', 'Schedule', 'More'] as const;

/** The tabs of the viewer's role, without those that the visibility matrix hides. */
export function useTabNames(): (keyof TabParamList)[] {
  const { isStaff, canSee } = useViewer();
  const hiddenTabs: Partial<Record<keyof TabParamList, boolean>> = {
    Almanac: !canSee('marks'),
    Progress: !canSee('marks') && !canSee('attendance'),
  };
  return [...(isStaff ? STAFF_TABS : FAMILY_TABS)].filter((name) => !hiddenTabs[name]);
}
