import type { en } from '../en';

export const more: typeof en.more = {
  clubCode: 'Código del club {{code}}',
  sections: { club: 'Gestión del club', family: 'Mis hijos', phone: 'Este teléfono' },
  filmRoom: { title: 'Sala de video', subtitle: 'Compara clips' },
  timeline: { title: 'Novedades', subtitle: 'Del club' },
  leaderboards: { title: 'Clasificación', subtitle: 'Temporada' },
  members: { title: 'Miembros', subtitle: 'Cuentas y tutores' },
  rosterImport: { title: 'Importar lista', subtitle: 'Desde un archivo CSV o Excel' },
  resultsImport: {
    title: 'Importar resultados',
    subtitle: 'Desde el cronometraje o una hoja de cálculo',
  },
  dataExport: { title: 'Exportar', subtitle: 'Hojas de cálculo e informes de temporada' },
  visibility: { title: 'Visibilidad', subtitle: 'Quién puede ver qué' },
  addMeet: { title: 'Agregar competencia', subtitle: 'Hora, lugar y turnos' },
  clubSettings: { title: 'Ajustes del club', subtitle: 'Nombre, zona horaria y temporadas' },
  childLocker: { title: 'Casillero', subtitle: 'Sus notas, encuestas y clips' },
  childProgress: { title: 'Progreso', subtitle: 'Su temporada, prueba por prueba' },
  childData: { title: 'Datos del menor', subtitle: 'Revísalos, expórtalos o elimínalos' },
  syncStatus: 'Sincronización',
  switchClub: 'Cambiar de club',
  settings: 'Ajustes',
};
