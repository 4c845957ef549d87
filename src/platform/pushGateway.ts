import type { PushData, PushRegistration } from '@/api/schema';

export type PushToken = Pick<PushRegistration, 'token' | 'platform'>;
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device's side of push notifications. Each `on` method returns its unsubscribe function. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Registers the device with APNs or FCM and resolves to its current token. */
  register(): Promise<PushToken>;
  /** Invalidates the token and removes the notifications that are shown. */
  unregister(): Promise<void>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(handler: (data: PushData) => void): () => void;
  /** Reports each tapped push once, starting with the one that launched the app. */
  onTap(handler: (data: PushData) => void): () => void;
}
