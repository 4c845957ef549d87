import type { en } from '../en';

export const notifications: typeof en.notifications = {
  title: 'Notificaciones',
  channelName: 'Novedades del club',
  categories: {
    announcements: { title: 'Anuncios', caption: 'Noticias y cambios de horario' },
    results: { title: 'Resultados', caption: 'Marcas y récords personales' },
    messages: { title: 'Mensajes', caption: 'Notas, encuestas y clips' },
  },
  offTitle: 'Las notificaciones están desactivadas en este teléfono',
  offMessage: 'Actívalas para enterarte al instante de una práctica cancelada o de un nuevo RP.',
  allow: 'Permitir notificaciones',
  openSettings: 'Abrir ajustes',
  notRegistered: 'Estas opciones aún no llegan al servidor de tu club. Seguiremos intentándolo.',
};
