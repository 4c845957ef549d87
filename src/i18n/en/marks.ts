export const marks = {
  athlete: 'Athlete',
  discipline: 'Event',
  chooseDiscipline: 'Choose an event',
  season: 'Season',
  seasonName: '{{name}} season',
  allTime: 'All time',
};
