import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ICON_FONT_FILES } from '@/components/ui/Icon';
import { useAppliedLanguage, useAppliedTheme } from '@/hooks/useAppliedSettings';
import { useStartup } from '@/hooks/useStartup';
import { i18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { setPlatformServices } from '@/platform/platformServices';
import type { PlatformServices } from '@/platform/types';
import { enableSessionServices, restoreSessions } from '@/services/session';
import { startSyncTriggers, syncInBackground } from '@/services/syncTriggers';
import { loadSettings } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';
import { ThemeContext } from '@/theme/ThemeContext';
import { FONT_FILES } from '@/theme/typography';

/** Returns the root component. Each entry point calls it once, with its own services. */
export function createApp(services: PlatformServices): ComponentType {
  setPlatformServices(services);
  services.backgroundScheduler.registerTask(syncInBackground).catch(showErrorToast);
  void SplashScreen.preventAutoHideAsync();
  return App;
}

function initializeApp(): Promise<unknown> {
  return Promise.all([
    loadFonts({ ...FONT_FILES, ...ICON_FONT_FILES }),
    loadSettings(),
    restoreSessions().then(enableSessionServices),
  ]);
}

function App(): ReactElement {
  const theme = useAppliedTheme();
  useAppliedLanguage();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary>
                  <StartupGate />
                </ErrorBoundary>
              </QueryClientProvider>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartupGate(): ReactElement | null {
  const isReady = useStartup(initializeApp);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return startSyncTriggers();
  }, [isReady]);
  return isReady ? <RootNavigator /> : null;
}
