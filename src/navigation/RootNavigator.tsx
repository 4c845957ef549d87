import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { useIsTablet } from '@/hooks/useIsTablet';
import { SessionContext } from '@/hooks/useSession';
import { startPushEvents } from '@/services/push/pushEvents';
import { startPushRegistration } from '@/services/push/pushRegistration';
import { selectActiveSession, useAuthStore } from '@/stores/authStore';
import { useTheme } from '@/theme/ThemeContext';

import { PushedScreenFrame } from './PushedScreenFrame';
import { RoleTabs } from './RoleTabs';
import { PUSHED_SCREEN_LOADERS, SIGN_IN_SCREEN_LOADERS, type StackScreenLoaders } from './screens';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A member also signs in to renew an expired session or to add a club.
const SIGNED_IN_SCREEN_LOADERS: StackScreenLoaders = {
  Tabs: () => RoleTabs,
  ...PUSHED_SCREEN_LOADERS,
  ...SIGN_IN_SCREEN_LOADERS,
};

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  const hasRail = route.name in PUSHED_SCREEN_LOADERS && route.name !== 'MediaViewer';
  return hasRail ? <PushedScreenFrame>{children}</PushedScreenFrame> : children;
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const session = useAuthStore(selectActiveSession);
  // A fade leaves the rail in place.
  const animation = useIsTablet() ? 'fade' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useEffect(() => startPushRegistration(), []);
  useEffect(() => startPushEvents(), []);
  return (
    // The key discards every screen's state when the session changes.
    <SessionContext key={session?.token ?? 'signedOut'} value={session}>
      <NavigationContainer
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <SheetProvider>
          <Stack.Navigator
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, animation }}
          >
            {Object.entries(session ? SIGNED_IN_SCREEN_LOADERS : SIGN_IN_SCREEN_LOADERS).map(
              ([name, loadScreen]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof RootStackParamList}
                  getComponent={loadScreen}
                />
              ),
            )}
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </SessionContext>
  );
}
