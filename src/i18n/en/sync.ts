export const sync = {
  "loadFailed": "Your club didn’t load",
  "connection": {
    "online": "Online",
    "unreliable": "Weak signal",
    "offline": "Offline",
    "expired": "Sign in to sync"
  },
  "waitingCount_one": "{{count}} change waiting",
  "waitingCount_other": "{{count}} changes waiting",
  "failedCount_one": "{{count}} change failed",
  "failedCount_other": "{{count}} changes failed",
  "waitingToSync": "Waiting to sync",
  "safeOnPhone": "Safe on this phone",
  "nextTry": "next try in {{seconds}} s",
  "nothingWaiting": "Nothing waiting",
  "showingSavedData": "Showing what’s saved on this phone",
  "allSynced": "Everything is synced",
  "allSyncedCaption": "0 changes waiting",
  "lastSynced": "Last synced: {{day}}, {{time}}",
  "storageFull": "This phone is low on space, so past records aren’t kept for offline use. Free up some space and reopen Splitline.",
  "sections": {
    "failed": "Failed",
    "waiting": "Waiting"
  },
  "edits": {
    "events": "Schedule",
    "attendance": "Roll call",
    "marks": "Mark",
    "notes": "Practice note",
    "stopwatchSessions": "Stopwatch"
  },
  "deletions": {
    "events": "Event deleted",
    "attendance": "Status cleared",
    "marks": "Mark deleted",
    "notes": "Note deleted",
    "stopwatchSessions": "Times deleted"
  },
  "lapCount_one": "{{count}} time",
  "lapCount_other": "{{count}} times",
  "notAllowed": "You no longer have access to this. Ask a club admin, then retry.",
  "othersStillSync": "Your other changes will still sync.",
  "retryAll": "Retry all",
  "discardTitle": "Discard this change?",
  "discardMessage": "It’s only on this phone, so it can’t be brought back.",
  "syncNow": "Sync now",
  "signInAgain": "Sign in again",
  "errors": {
athlete_deleted: 'This athlete’s data has been deleted.',
invalid_change: 'The server couldn’t read this change.',
not_an_athlete: 'This member is no longer an athlete.',
    "save_failed": "That wasn’t saved. Free up some space on this phone and try again."
  }
};
