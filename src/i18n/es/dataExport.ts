import type { en } from '../en';

export const dataExport: typeof en.dataExport = {
  spreadsheets: 'Hojas de cálculo',
  forOneAthlete: 'De un atleta',
  marks: 'Marcas',
  attendance: 'Asistencia',
  roster: 'Lista de miembros',
  asFiltered: 'Como se ven en la tabla',
  rowCount_one: '{{count}} fila',
  rowCount_other: '{{count}} filas',
  nothingToExport: 'Aún no hay nada que exportar',
  seasonReport: 'Informe de temporada',
  seasonReportHint: 'Una página con gráficas y récords',
  omittedDisciplines: '{{omittedCount}} más en la app',
  reportLegend:
    'Más arriba es mejor. Punto dorado: RP actual. Aro: RP anterior. h: tiempo manual. w: con viento.',
  recordCard: 'Tarjeta de RP',
  shareImage: 'Compartir imagen',
  formatNote: 'Las hojas se abren en Excel, Numbers y Google Sheets.',
  privacyNote: 'Estos archivos incluyen nombres de menores, así que compártelos con cuidado.',
  columns: {
    meet: 'Competencia',
    type: 'Tipo',
    title: 'Título',
    status: 'Estado',
    name: 'Nombre',
    email: 'Correo',
    role: 'Rol',
    group: 'Grupo',
    language: 'Idioma',
    guardianName: 'Nombre del tutor',
    guardianEmail: 'Correo del tutor',
    otherGuardians: 'Otros tutores',
  },
  errors: {
    export_failed:
      'No se pudo crear el archivo. Revisa que tu teléfono tenga espacio e inténtalo de nuevo.',
  },
};
