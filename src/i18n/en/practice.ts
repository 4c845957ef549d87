export const practice = {
  "chooseAthlete": "Choose an athlete",
  "chooseAthletes": "Choose athletes",
  "noAthletes": "No athletes yet",
  "noAthletesMessage": "Add your athletes or import the roster, and take roll here.",
  "addAthletes": "Add athletes",
  "noPractice": "No practice today",
  "noPracticeMessage": "Start one to take roll and keep notes. It works with no signal.",
  "start": "Start practice",
  "todaysMeet": "Today’s meet",
  "openAnother": "Open another practice or meet",
  "eventMissing": "Event not found",
  "rollCall": "Roll call",
  "allAthletes": "All",
  "markRestPresent": "Mark rest present",
  "markedPresent_one": "{{count}} athlete marked present",
  "markedPresent_other": "{{count}} athletes marked present",
  "markedOfTotal": "{{markedCount}} of {{totalCount}} marked",
  "ofTotal": "of {{totalCount}}",
  "marks": "Marks",
  "stopwatch": "Stopwatch",
  "statuses": {
    "present": "Present",
    "late": "Late",
    "absent": "Absent",
    "unmarked": "Unmarked"
  },
  "totals": {
    "present_one": "Present",
    "present_other": "Present",
    "late": "Late",
    "absent_one": "Absent",
    "absent_other": "Absent",
    "unmarked": "Unmarked"
  },
  "picker": {
    "title": "Practices and meets",
    "subtitle": "Earlier and upcoming ones are in Schedule.",
    "empty": "No practice or meet has been held yet."
  },
  "notes": {
    "title": "Notes",
    "add": "Add a note",
    "own": "Your note",
    "placeholder": "Workout, conditions, who to watch…",
    "hint": "Saved as you type. Only coaches and admins can read it.",
    "savedOnPhone": "Saved on this phone",
    "synced": "Saved and synced",
    "others": "From other coaches",
    "otherCount_one": "+{{count}} note",
    "otherCount_other": "+{{count}} notes"
  },
  "errors": {}
};
