import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';

import { TAB_SCREENS } from './routes';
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
  usePushNavigation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {(isStaff ? STAFF_TABS : FAMILY_TABS).map((name) => {
        const component = hiddenTabs[name] ? undefined : TAB_SCREENS[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}
