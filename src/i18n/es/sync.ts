import type { en } from '../en';

export const sync: typeof en.sync = {
  loadFailed: 'No se pudo cargar tu club',
  errors: { save_failed: 'No se guardó. Libera espacio en este teléfono y vuelve a intentarlo.' },
};
