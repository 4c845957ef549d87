import { createSessionApi, readData } from '@/api/client';
import type { PushCategory } from '@/api/schema';
import type { PushToken } from '@/platform/pushGateway';
import { useAuthStore } from '@/stores/authStore';
import { useSettingsStore } from '@/stores/settingsStore';

export const PUSH_CATEGORIES: readonly PushCategory[] = ['announcements', 'results', 'messages'];

/** Implements PushGateway.register: stores `pushToken` and the toggles with each club's session. */
export async function registerPushToken(pushToken: PushToken): Promise<void> {
  const { sessions } = useAuthStore.getState();
  const { mutedPushCategories } = useSettingsStore.getState();
  const categories = PUSH_CATEGORIES.filter((name) => !mutedPushCategories.includes(name));
  const body = { ...pushToken, categories };
  await Promise.all(
    sessions.map(({ token }) =>
      readData(createSessionApi(token).PUT('/me/push-registration', { body })),
    ),
  );
}
