import type { en } from '../en';

export const practice: typeof en.practice = {
  chooseAthlete: 'Elige un atleta',
  chooseAthletes: 'Elige atletas',
  noAthletes: 'Aún no hay atletas',
  errors: {},
};
