paths:
  /sync:
    post:
      operationId: pushChanges
      summary: Applies a batch of offline changes. Each change gets its own status.
      x-handler-validates-body: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SyncBatch' } } }
      responses:
        '200':
          description: One result per change, in the order of the batch.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/SyncPushResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sync/changes:
    get:
      operationId: pullChanges
      summary: Returns the rows and tombstones after a cursor, filtered for the viewer.
      parameters:
        - name: cursor
          in: query
          description: The cursor of the previous response. Omitted for the first pull.
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: At most 5,000 rows and tombstones.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/SyncPullResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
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
        message: { type: string, description: Technical English; not for display. }
    SyncPushResponse:
      type: object
      required: [results, rows, tombstones, cursorBefore, cursorAfter, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        rows: { $ref: '#/components/schemas/SyncRows' }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
        cursorBefore:
          type: string
          description: The pull cursor of a client that has every change before this batch.
        cursorAfter:
          type: string
          description: The cursor of a client at cursorBefore once it has stored this response.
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
      required: [table, id, changedAt]
      properties:
        table:
          type: string
          enum: [seasons, members, guardianLinks, attendance, marks, notes, stopwatchSessions]
        id: { type: string, format: uuid }
        changedAt:
          type: string
          format: date-time
          description: A change that restores the row must be later than this.
    SyncBatch:
      type: array
      maxItems: 1000
      x-go-type: '[]json.RawMessage'
      items: { $ref: '#/components/schemas/SyncChange' }
