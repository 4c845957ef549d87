import { en } from './en';
import { i18n } from './i18n';

/** Looks `code` up in the `errors` of every area. An unknown code gets a general message. */
export function translateErrorCode(code: string): string {
  const keys = Object.keys(en).map((area) => `${area}.errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t('common.errors.unknown') });
}
