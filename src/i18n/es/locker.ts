import type { en } from '../en';

export const locker: typeof en.locker = {
  childTitle: 'Casillero de {{name}}',
  children: 'Tus hijos',
  unreadCount: '{{count}} sin leer',
  allRead: 'Al día',
  new: 'Nuevo',
  note: 'Nota',
  noteFrom: 'Nota de {{name}}',
  pollFrom: 'Encuesta de {{name}}',
  changeVoteHint: 'Toca otra opción para cambiar el voto',
  directReaders: 'Solo pueden leerlo {{name}}, sus tutores y el personal del club.',
  clubReaders: 'Enviado a todos los atletas y tutores del club.',
  emptyTitle: 'Aún no hay nada',
  emptyMessage: 'Aquí aparecerán las notas, las encuestas y los clips de tus entrenadores.',
  noChildTitle: 'Aún no tienes hijos vinculados',
  noChildMessage: 'Pide a un administrador del club que vincule tu cuenta con tu hijo o hija.',
  loadFailed: 'No se pudo cargar el casillero',
};
