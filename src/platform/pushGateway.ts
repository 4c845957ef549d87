import type { PushData, PushRegistration } from '@/api/schema';

export type PushToken = Pick<PushRegistration, 'token' | 'platform'>;
/** `undetermined` means that the system's prompt can still be shown. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The device's side of push notifications. Each `on` method returns its unsubscribe function. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Resolves to the device's current APNs or FCM token. */
  getToken(): Promise<PushToken>;
  /** Resolves once the server sends the user's pushes to `token`. */
  register(token: PushToken): Promise<void>;
  /** Invalidates the token and removes the notifications that are shown. */
  unregister(): Promise<void>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(handler: (data: PushData) => void): () => void;
  /** Reports each tapped push once, starting with the one that launched the app. */
  onTap(handler: (data: PushData) => void): () => void;
}
