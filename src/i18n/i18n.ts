import { createInstance } from 'i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then picks `_one` for 1 and `_other` otherwise, which is
// right for both languages; ordinal plurals are unavailable.
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});
