import { Easing } from 'react-native-reanimated';

export const EASING = Easing.bezier(0.32, 0.72, 0, 1);
export const PRESSED_SCALE = 0.97;
export const DURATIONS_MS = {
  press: 120,
  toggle: 120,
  fade: 200,
  toast: 280,
  sheet: 320,
  medal: 350,
};
