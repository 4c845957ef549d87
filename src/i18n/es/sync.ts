import type { en } from '../en';

export const sync: typeof en.sync = {
  "loadFailed": "No se pudo cargar tu club",
  "connection": {
    "online": "Con conexión",
    "unreliable": "Señal débil",
    "offline": "Sin conexión",
    "expired": "Inicia sesión para sincronizar"
  },
  "waitingCount_one": "{{count}} cambio pendiente",
  "waitingCount_other": "{{count}} cambios pendientes",
  "failedCount_one": "{{count}} cambio falló",
  "failedCount_other": "{{count}} cambios fallaron",
  "waitingToSync": "Pendiente de sincronizar",
  "safeOnPhone": "A salvo en este teléfono",
  "nextTry": "nuevo intento en {{seconds}} s",
  "nothingWaiting": "Nada pendiente",
  "showingSavedData": "Ves lo guardado en este teléfono",
  "allSynced": "Todo sincronizado",
  "allSyncedCaption": "0 cambios pendientes",
  "lastSynced": "Última sincronización: {{day}}, {{time}}",
  "storageFull": "Este teléfono tiene poco espacio, así que los registros anteriores no se guardan para usarlos sin conexión. Libera espacio y vuelve a abrir Splitline.",
  "sections": {
    "failed": "Con error",
    "waiting": "Pendientes"
  },
  "edits": {
    "events": "Calendario",
    "attendance": "Asistencia",
    "marks": "Marca",
    "notes": "Nota de práctica",
    "stopwatchSessions": "Cronómetro"
  },
  "deletions": {
    "events": "Evento eliminado",
    "attendance": "Asistencia borrada",
    "marks": "Marca eliminada",
    "notes": "Nota eliminada",
    "stopwatchSessions": "Tiempos eliminados"
  },
  "lapCount_one": "{{count}} tiempo",
  "lapCount_other": "{{count}} tiempos",
  "notAllowed": "Ya no tienes acceso a esto. Consulta a un administrador del club y reintenta.",
  "othersStillSync": "Tus demás cambios sí se sincronizan.",
  "retryAll": "Reintentar todo",
  "discardTitle": "¿Descartar este cambio?",
  "discardMessage": "Solo está en este teléfono, así que no se podrá recuperar.",
  "syncNow": "Sincronizar ahora",
  "signInAgain": "Volver a iniciar sesión",
  "errors": {
athlete_deleted: 'Los datos de este atleta se eliminaron.',
invalid_change: 'El servidor no pudo leer este cambio.',
not_an_athlete: 'Este miembro ya no es atleta.',
    "save_failed": "No se guardó. Libera espacio en este teléfono y vuelve a intentarlo."
  }
};
