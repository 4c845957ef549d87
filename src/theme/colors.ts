const DARK_HUES = {
  accent: '#3FE0B6',
  warning: '#F7B267',
  danger: '#FF8A8A',
  personalRecord: '#FFD84D',
  sprints: '#7AB2FF',
  hurdles: '#F59AC0',
  distance: '#A9D96C',
  jumps: '#BBA4FF',
  throws: '#FF9B78',
  relays: '#62D0EE',
  neutral: '#A3B3C6',
};

export type Hue = keyof typeof DARK_HUES;

const LIGHT_HUES: Record<Hue, string> = {
  accent: '#056A52',
  warning: '#8A4A00',
  danger: '#B0231C',
  personalRecord: '#735600',
  sprints: '#1A58B8',
  hurdles: '#A32766',
  distance: '#3E650C',
  jumps: '#6241C4',
  throws: '#A13A12',
  relays: '#08627D',
  neutral: '#485A64',
};

/** `color` is #RRGGBB and `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const FIXED_COLORS = {
  warningFill: '#F7B267',
  personalRecordFill: '#FFD84D',
  onPersonalRecord: '#2A1F00',
  scrim: applyOpacity('#000000', 0.4),
  mediaBackground: '#070C14',
  onMedia: '#EDF3F9',
};

const DARK_COLORS = {
  ...DARK_HUES,
  ...FIXED_COLORS,
  background: '#070C14',
  surface: '#0D1522',
  surfaceRaised: '#141F30',
  surfaceOverlay: '#1A273B',
  skeleton: '#1A273B',
  text: '#EDF3F9',
  textSecondary: '#A3B3C6',
  border: applyOpacity('#EDF3F9', 0.12),
  borderEmphasis: applyOpacity('#EDF3F9', 0.24),
  controlBorder: '#66788F',
  onAccent: '#04211A',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  ...LIGHT_HUES,
  ...FIXED_COLORS,
  background: '#F4F7F6',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EFED',
  surfaceOverlay: '#FFFFFF',
  skeleton: '#E9EFED',
  text: '#101C26',
  textSecondary: '#485A64',
  border: applyOpacity('#101C26', 0.12),
  borderEmphasis: applyOpacity('#101C26', 0.24),
  controlBorder: '#74858C',
  onAccent: '#FFFFFF',
};

interface HueShades {
  tint: string;
  subtleFill: string;
  border: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  hues: Record<Hue, HueShades>;
}

function createTheme(isDark: boolean): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const hues = {} as Record<Hue, HueShades>;
  for (const hue of Object.keys(DARK_HUES) as Hue[]) {
    hues[hue] = {
      tint: applyOpacity(DARK_HUES[hue], isDark ? 0.14 : 0.22),
      subtleFill: applyOpacity(DARK_HUES[hue], isDark ? 0.08 : 0.14),
      border: applyOpacity(colors[hue], 0.28),
    };
  }
  return { isDark, colors, hues };
}

export const DARK_THEME = createTheme(true);
export const LIGHT_THEME = createTheme(false);
