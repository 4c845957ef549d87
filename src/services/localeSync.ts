import { createSessionApi, readData } from '@/api/client';
import type { Locale, Session } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { createMutex } from '@/lib/mutex';
import { readJson, writeJson } from '@/repositories/jsonStorage';
import { getCacheKey } from '@/repositories/sessionStorageKeys';
import { useAuthStore } from '@/stores/authStore';
import { useSyncStore } from '@/stores/syncStore';

const runExclusive = createMutex();

/** Saves the app's language in every signed-in club. Returns the stop function. */
export function startLocaleSync(): () => void {
  i18n.on('languageChanged', saveLocales);
  const unsubscribe = useSyncStore.subscribe((state, previousState) => {
    if (state.lastSyncedAtMs !== previousState.lastSyncedAtMs) saveLocales();
  });
  return () => {
    i18n.off('languageChanged', saveLocales);
    unsubscribe();
  };
}

function saveLocales(): void {
  // A save that fails is repeated after the next successful sync.
  void runExclusive(() => Promise.allSettled(useAuthStore.getState().sessions.map(saveLocale)));
}

/** Compares with what this phone last sent, so two phones in different languages do not alternate. */
async function saveLocale(session: Session): Promise<void> {
  const locale = i18n.language as Locale;
  const key = getCacheKey(session, 'sentLocale');
  if (locale === ((await readJson<Locale>(key)) ?? session.user.locale)) return;
  await readData(createSessionApi(session.token).PUT('/me/locale', { body: { locale } }));
  await writeJson(key, locale);
}
