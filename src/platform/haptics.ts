import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  medium: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  // A device without a vibration motor may reject; the action itself has still happened.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
