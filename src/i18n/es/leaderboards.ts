import type { en } from '../en';

export const leaderboards: typeof en.leaderboards = {
  title: 'Clasificación',
  top: 'Top 20',
  loadFailed: 'No se pudo cargar la clasificación',
  rankOfTotal: '{{rank}} de {{total}}',
  switchChild: 'Elige a un hijo o hija',
  emptyTitle: 'Aún no hay clasificación',
  archived: 'Los atletas archivados no se clasifican.',
  hiddenTitle: 'La clasificación está oculta',
  hiddenMessage: 'Tu club no la muestra a tu rol. Si la necesitas, habla con un administrador.',
  attendance: {
    tab: 'Asistencia',
    caption: 'Asistencias a prácticas',
    source_one: '{{count}} práctica',
    source_other: '{{count}} prácticas',
    unranked: 'Aún sin puesto. Hace falta una práctica en esta temporada.',
    empty: 'Los puestos aparecen al tomar asistencia en la primera práctica de la temporada.',
  },
  miles: {
    tab: 'Millas',
    caption: 'Millas de viaje a competencias',
    source_one: '{{count}} competencia',
    source_other: '{{count}} competencias',
    unranked: 'Aún sin puesto. Hace falta asistir a una competencia fuera de casa.',
    empty: 'Los atletas suman las millas de una competencia cuando los marcan presentes.',
  },
  improvement: {
    tab: 'Mayor mejora',
    caption: 'Mejora promedio por prueba',
    source_one: 'en {{count}} prueba',
    source_other: 'en {{count}} pruebas',
    unranked: 'Aún sin puesto. Hacen falta dos marcas en una prueba en esta temporada.',
    empty:
      'Los puestos aparecen cuando un atleta tiene dos marcas en una prueba en esta temporada.',
  },
  errors: {},
};
