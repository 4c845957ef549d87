export const practice = {
  chooseAthlete: 'Choose an athlete',
  chooseAthletes: 'Choose athletes',
  noAthletes: 'No athletes yet',
  errors: {},
};
