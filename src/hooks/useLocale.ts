import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/schema';

/** Returns the language in which the app is shown. */
export function useLocale(): Locale {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}
