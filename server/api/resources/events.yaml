paths:
  /events:
    get:
      operationId: listEvents
      summary: Lists meets and practices, hidden ones included.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createEvent
      summary: Adds an event.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
      responses:
        '201':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}:
    get:
      operationId: getEvent
      summary: Returns one event.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateEvent
      summary: Replaces an event.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
      responses:
        '200':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEvent
      summary: Sets isHidden on an event. Its records stay.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The event is hidden. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    EventKind: { type: string, enum: [practice, meet] }
    Event:
      type: object
      description: A meet or a practice.
      required: [id, kind, title, startsAt, endsAt, location, isCancelled, isHidden, changedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EventKind' }
        title:
          type: string
          maxLength: 200
          description: Empty for an unscheduled practice; clients then show the kind.
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        location: { type: string, maxLength: 200 }
        milesFromHome: { type: number, format: double, minimum: 0, maximum: 25000 }
        seriesId:
          type: string
          format: uuid
          description: Shared by the occurrences of a weekly repeat.
        isCancelled: { type: boolean }
        isHidden: { type: boolean, description: Set by a delete. Records for the event stay valid. }
        changedAt: { type: string, format: date-time }
    EventInput:
      type: object
      required: [kind, startsAt, endsAt]
      properties:
        id: { type: string, format: uuid, description: Makes a repeated POST harmless. }
        kind: { $ref: '#/components/schemas/EventKind' }
        title: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        location: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        milesFromHome: { type: number, format: double, minimum: 0, maximum: 25000, nullable: true }
        seriesId: { type: string, format: uuid }
        isCancelled: { type: boolean, x-go-type-skip-optional-pointer: true }
        isHidden: { type: boolean, x-go-type-skip-optional-pointer: true }
    EventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { type: string, nullable: true }
