import type { TFunction } from 'i18next';

import type { Club, Locale, VisibilityResource } from '@/api/schema';

/** The language, club and permissions of the member who exports. */
export interface ExportContext {
  t: TFunction;
  locale: Locale;
  club: Club;
  canSee: (resource: VisibilityResource) => boolean;
}
