import type { en } from '../en';

export const progress: typeof en.progress = {
  switchChild: 'Cambiar de atleta',
  recordCount: 'Récords',
  meanImprovement: 'Mejora media',
  practices: 'Prácticas',
  records: 'Récords personales',
  attendance: 'Asistencia',
  attendanceRate: '{{percent}}% de las prácticas',
  noAttendance: 'Aún no se ha tomado asistencia esta temporada.',
  workouts: 'Series recientes',
  average: 'promedio {{time}}',
  bestRep: 'la mejor',
  loadFailed: 'No se cargó el progreso',
  emptyTitle: 'Sin marcas esta temporada',
  emptyMessage:
    'Cuando un entrenador anote un tiempo o una distancia de {{name}}, verás aquí su gráfica.',
  noChildTitle: 'Aún no tienes atletas',
  noChildMessage:
    'Pide a un administrador del club que te vincule con tu hijo o hija para ver su temporada.',
};
