import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';

import { TabBar } from './TabBar';
import { useTabNames } from './useTabNames';

/** Repeats the rail of a tablet beside a screen that covers the tabs. */
export function PushedScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={styles.frame}>
      {isTablet && <Rail />}
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

function Rail(): ReactElement {
  const navigation = useNavigation();
  const [homeTabName] = useTabNames();
  const selectedName = useNavigationState(
    ({ routes: [tabsRoute] }) => tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
  );
  return (
    <TabBar
      selectedName={selectedName ?? homeTabName}
      onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, screen: { flex: 1 } });
