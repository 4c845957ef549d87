components:
  schemas:
    AttendanceStatus: { type: string, enum: [present, absent, late] }
    Attendance:
      type: object
      description: One row per event and athlete.
      required: [id, eventId, athleteId, status, isBulkFill, recordedAt, changedAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        athleteId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        isBulkFill: { type: boolean, description: A bulk fill loses to any tapped status. }
        recordedAt: { type: string, format: date-time }
        changedAt: { type: string, format: date-time }
    PracticeNote:
      type: object
      description: One row per event and author.
      required: [id, eventId, authorId, body, changedAt]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        body: { type: string, maxLength: 10000 }
        changedAt: { type: string, format: date-time }
    StopwatchMode: { type: string, enum: [reps, relay] }
    StopwatchState: { type: string, enum: [running, stopped, saved] }
    Lap:
      type: object
      required: [ms]
      properties:
        ms:
          type: integer
          format: int64
          minimum: 0
          description: The time from the start of the rep, or the duration of the relay leg.
        athleteId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        rep: { type: integer, minimum: 1 }
        leg: { type: integer, minimum: 1, maximum: 4 }
        markId: { type: string, format: uuid, description: The mark that was saved from this lap. }
    StopwatchSession:
      type: object
      required: [id, coachId, mode, startedAt, laps, state, changedAt]
      properties:
        id: { type: string, format: uuid }
        coachId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        distanceMeters: { type: integer, minimum: 1, maximum: 100000 }
        mode: { $ref: '#/components/schemas/StopwatchMode' }
        startedAt: { type: integer, format: int64, description: Unix time in milliseconds. }
        laps: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Lap' } }
        state: { $ref: '#/components/schemas/StopwatchState' }
        changedAt: { type: string, format: date-time }
