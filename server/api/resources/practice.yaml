paths:
  /attendance:
    get:
      operationId: listAttendance
      summary: Lists the attendance rows that the viewer may read.
      parameters:
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - { name: athleteId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: saveAttendance
      summary: Sets an athlete's status at an event.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceInput' } } }
      responses:
        '201':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Attendance' } } }
        default: { $ref: '#/components/responses/Failure' }
  /attendance/{id}:
    delete:
      operationId: deleteAttendance
      summary: Clears an athlete's status.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The row is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /notes:
    get:
      operationId: listNotes
      summary: Lists practice notes. Staff only.
      parameters:
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PracticeNoteList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: saveNote
      summary: Sets the viewer's note for an event.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PracticeNoteInput' } } }
      responses:
        '201':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/PracticeNote' } } }
        default: { $ref: '#/components/responses/Failure' }
  /notes/{id}:
    delete:
      operationId: deleteNote
      summary: Deletes a note of the viewer.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The row is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /stopwatch-sessions:
    get:
      operationId: listStopwatchSessions
      summary: Lists stopwatch sessions with the laps that the viewer may read.
      parameters:
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StopwatchSessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createStopwatchSession
      summary: Adds a stopwatch session.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StopwatchSessionInput' } } }
      responses:
        '201':
          description: The stored row.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StopwatchSession' } } }
        default: { $ref: '#/components/responses/Failure' }
  /stopwatch-sessions/{id}:
    get:
      operationId: getStopwatchSession
      summary: Returns one stopwatch session with the laps that the viewer may read.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The row.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StopwatchSession' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateStopwatchSession
      summary: Replaces a stopwatch session.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StopwatchSessionInput' } } }
      responses:
        '200':
          description: The stored row.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StopwatchSession' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteStopwatchSession
      summary: Deletes a stopwatch session.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The row is deleted. }
        default: { $ref: '#/components/responses/Failure' }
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
    AttendanceInput:
      type: object
      required: [eventId, athleteId, status]
      properties:
        id: { type: string, format: uuid, description: Read only by a delete without eventId. }
        eventId: { type: string, format: uuid }
        athleteId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        isBulkFill: { type: boolean, x-go-type-skip-optional-pointer: true }
        recordedAt: { type: string, format: date-time }
    AttendanceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Attendance' } }
        nextCursor: { type: string, nullable: true }
    PracticeNoteInput:
      type: object
      required: [eventId, body]
      properties:
        id: { type: string, format: uuid, description: Read only by a delete without eventId. }
        eventId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, description: Must be the viewer. }
        body: { type: string, maxLength: 10000 }
    PracticeNoteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PracticeNote' } }
        nextCursor: { type: string, nullable: true }
    StopwatchSessionInput:
      type: object
      description: The viewer who first stores a session becomes its coach.
      required: [mode, startedAt, laps, state]
      properties:
        id: { type: string, format: uuid, description: Makes a repeated POST harmless. }
        eventId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        distanceMeters: { type: integer, minimum: 1, maximum: 100000 }
        mode: { $ref: '#/components/schemas/StopwatchMode' }
        startedAt: { type: integer, format: int64, description: Unix time in milliseconds. }
        laps: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Lap' } }
        state: { $ref: '#/components/schemas/StopwatchState' }
    StopwatchSessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StopwatchSession' } }
        nextCursor: { type: string, nullable: true }
