components:
  schemas:
    WritableTable: { type: string, enum: [events, attendance, marks, notes, stopwatchSessions] }
    ChangeOperation: { type: string, enum: [insert, update, delete] }
    SyncChange:
      type: object
      required: [clientId, table, op, payload, changedAt]
      properties:
        clientId: { type: string, format: uuid, description: New for each change. }
        table: { $ref: '#/components/schemas/WritableTable' }
        op: { $ref: '#/components/schemas/ChangeOperation' }
        payload:
          type: object
          additionalProperties: true
          x-go-type: json.RawMessage
          description: The whole row, with its own id.
        changedAt: { type: string, format: date-time }
    SyncResult:
      type: object
      required: [clientId, status]
      properties:
        clientId: { type: string }
        status:
          type: integer
          description: An HTTP status. A replayed or superseded change gets 200.
        code:
          type: string
          description: The reason for a 4xx. Clients drop a change that gets athlete_deleted.
    SyncPushResponse:
      type: object
      required: [results, rows, tombstones, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        rows: { $ref: '#/components/schemas/SyncRows' }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        serverTime: { type: string, format: date-time }
      description: >-
        rows and tombstones hold the stored state of every row that an accepted change named, and
        every other mark whose isPR changed.
    SyncPullResponse:
      type: object
      required: [cursor, hasMore, reset, rows, tombstones, serverTime]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        reset:
          type: boolean
          description: The client replaces its rows, starting with this page.
        rows: { $ref: '#/components/schemas/SyncRows' }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        serverTime: { type: string, format: date-time }
    SyncRows:
      type: object
      description: A table without changed rows is omitted.
      properties:
        club: { $ref: '#/components/schemas/Club' }
        seasons: { type: array, items: { $ref: '#/components/schemas/Season' } }
        visibility: { type: array, items: { $ref: '#/components/schemas/VisibilityRule' } }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        guardianLinks: { type: array, items: { $ref: '#/components/schemas/GuardianLink' } }
        disciplines: { type: array, items: { $ref: '#/components/schemas/Discipline' } }
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
        attendance: { type: array, items: { $ref: '#/components/schemas/Attendance' } }
        marks: { type: array, items: { $ref: '#/components/schemas/Mark' } }
        notes: { type: array, items: { $ref: '#/components/schemas/PracticeNote' } }
        stopwatchSessions: { type: array, items: { $ref: '#/components/schemas/StopwatchSession' } }
    Tombstone:
      type: object
      description: A deleted row. Clients apply the tombstones of a response before its rows.
      required: [table, id]
      properties:
        table:
          type: string
          enum: [seasons, members, guardianLinks, attendance, marks, notes, stopwatchSessions]
        id: { type: string, format: uuid }
