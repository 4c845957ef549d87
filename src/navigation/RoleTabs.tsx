import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';

import { TAB_SCREEN_LOADERS } from './screens';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';
import type { TabParamList } from './types';
import { usePushNavigation } from './usePushNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

const STAFF_TABS = ['Practice', 'Almanac', 'Messages', 'Schedule', 'More'] as const;
const FAMILY_TABS = ['Locker', 'Progress', 'Timeline', 'Schedule', 'More'] as const;

export function RoleTabs(): ReactElement {
  const { isStaff, canSee } = useViewer();
  const isTablet = useIsTablet();
  const hiddenTabs: Partial<Record<keyof TabParamList, boolean>> = {
    Almanac: !canSee('marks'),
    Progress: !canSee('marks') && !canSee('attendance'),
  };
  const tabNames = [...(isStaff ? STAFF_TABS : FAMILY_TABS)].filter((name) => !hiddenTabs[name]);
  usePushNavigation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={TAB_SCREEN_LOADERS[name]} />
      ))}
    </Tab.Navigator>
  );
}
