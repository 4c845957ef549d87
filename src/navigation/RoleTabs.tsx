import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTablet } from '@/hooks/useIsTablet';

import { TAB_SCREEN_LOADERS } from './screens';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';
import type { TabParamList } from './types';
import { usePushNavigation } from './usePushNavigation';
import { useTabNames } from './useTabNames';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  function selectTab(name: keyof TabParamList): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return <TabBar selectedName={state.routes[state.index]?.name} onSelect={selectTab} />;
}

export function RoleTabs(): ReactElement {
  const tabNames = useTabNames();
  const isTablet = useIsTablet();
  usePushNavigation();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={TAB_SCREEN_LOADERS[name]} />
      ))}
    </Tab.Navigator>
  );
}
