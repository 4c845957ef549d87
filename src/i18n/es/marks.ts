import type { en } from '../en';

export const marks: typeof en.marks = {
  athlete: 'Atleta',
  discipline: 'Prueba',
  chooseDiscipline: 'Elige una prueba',
  season: 'Temporada',
  seasonName: 'Temporada {{name}}',
  allTime: 'Todo el historial',
};
