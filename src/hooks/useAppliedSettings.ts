import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { useSettingsStore } from '@/stores/settingsStore';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/theme/colors';

/** Keeps i18next on the chosen language, or on the device's first supported one. */
export function useAppliedLanguage(): void {
  const language = useSettingsStore((settings) => settings.language);
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'es');
  const locale = language === 'system' ? (deviceLanguage ?? 'en') : language;
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);
}

/** Returns the chosen theme, or the device's, and colors the window behind the screens. */
export function useAppliedTheme(): Theme {
  const preference = useSettingsStore((settings) => settings.theme);
  const deviceScheme = useColorScheme();
  const theme =
    (preference === 'system' ? deviceScheme : preference) === 'light' ? LIGHT_THEME : DARK_THEME;
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);
  return theme;
}
