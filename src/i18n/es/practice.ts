import type { en } from '../en';

export const practice: typeof en.practice = {
  "chooseAthlete": "Elige un atleta",
  "chooseAthletes": "Elige atletas",
  "noAthletes": "Aún no hay atletas",
  "noAthletesMessage": "Agrega a tus atletas o importa la lista para tomar asistencia aquí.",
  "addAthletes": "Agregar atletas",
  "noPractice": "Hoy no hay práctica",
  "noPracticeMessage": "Inicia una para tomar asistencia y notas. Funciona sin señal.",
  "start": "Iniciar práctica",
  "todaysMeet": "Competencia de hoy",
  "openAnother": "Abrir otra práctica o competencia",
  "eventMissing": "No se encontró el evento",
  "rollCall": "Asistencia",
  "allAthletes": "Todos",
  "markRestPresent": "Marcar al resto presente",
  "markedPresent_one": "{{count}} atleta marcado presente",
  "markedPresent_other": "{{count}} atletas marcados presentes",
  "markedOfTotal": "{{markedCount}} de {{totalCount}} marcados",
  "ofTotal": "de {{totalCount}}",
  "marks": "Marcas",
  "stopwatch": "Cronómetro",
  "statuses": {
    "present": "Presente",
    "late": "Tarde",
    "absent": "Ausente",
    "unmarked": "Sin marcar"
  },
  "totals": {
    "present_one": "Presente",
    "present_other": "Presentes",
    "late": "Tarde",
    "absent_one": "Ausente",
    "absent_other": "Ausentes",
    "unmarked": "Sin marcar"
  },
  "picker": {
    "title": "Prácticas y competencias",
    "subtitle": "Las anteriores y las próximas están en Calendario.",
    "empty": "Aún no ha habido prácticas ni competencias."
  },
  "notes": {
    "title": "Notas",
    "add": "Agrega una nota",
    "own": "Tu nota",
    "placeholder": "Entrenamiento, condiciones, a quién observar…",
    "hint": "Se guarda mientras escribes. Solo la leen entrenadores y administradores.",
    "savedOnPhone": "Guardada en este teléfono",
    "synced": "Guardada y sincronizada",
    "others": "De otros entrenadores",
    "otherCount_one": "+{{count}} nota",
    "otherCount_other": "+{{count}} notas"
  },
  "errors": {}
};
