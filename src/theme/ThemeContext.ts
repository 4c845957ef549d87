import { createContext, useContext } from 'react';

import { DARK_THEME, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
