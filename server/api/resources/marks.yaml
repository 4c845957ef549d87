paths:
  /disciplines:
    get:
      operationId: listDisciplines
      summary: Lists the club's disciplines.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content: { application/json: { schema: { $ref: '#/components/schemas/DisciplineList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createDiscipline
      summary: Adds a discipline. A name that is in use gets discipline_exists.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DisciplineInput' } } }
      responses:
        '201':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Discipline' } } }
        default: { $ref: '#/components/responses/Failure' }
  /marks:
    get:
      operationId: listMarks
      summary: Lists the marks that the viewer may read.
      parameters:
        - { name: athleteId, in: query, schema: { type: string, format: uuid } }
        - { name: disciplineId, in: query, schema: { type: string, format: uuid } }
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page, ordered by id.
          content: { application/json: { schema: { $ref: '#/components/schemas/MarkList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createMark
      summary: Adds a mark and recomputes the PR.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkInput' } } }
      responses:
        '201':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mark' } } }
        default: { $ref: '#/components/responses/Failure' }
  /marks/{id}:
    get:
      operationId: getMark
      summary: Returns one mark.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mark' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateMark
      summary: Replaces a mark and recomputes the PR.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkInput' } } }
      responses:
        '200':
          description: The stored row.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mark' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMark
      summary: Deletes a mark and recomputes the PR.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The row is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MarkUnit: { type: string, enum: [seconds, meters] }
    Discipline:
      type: object
      required: [id, key, name, nameEs, unit, lowerIsBetter, group, hasWind, sortOrder]
      properties:
        id: { type: string, format: uuid }
        key: { type: string, example: 100m }
        name: { type: string }
        nameEs: { type: string }
        unit: { $ref: '#/components/schemas/MarkUnit' }
        lowerIsBetter: { type: boolean }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        hasWind: { type: boolean }
        distanceMeters: { type: number, format: double, description: The length of a race. }
        plausibleMin:
          { type: number, format: double, description: A lower value needs confirmation. }
        plausibleMax:
          { type: number, format: double, description: A higher value needs confirmation. }
        sortOrder: { type: integer }
    Mark:
      type: object
      required:
        [
          id,
          athleteId,
          disciplineId,
          eventId,
          value,
          isHandTimed,
          isImperial,
          isPR,
          createdAt,
          changedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        athleteId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        value: { type: number, format: double, description: In the unit of the discipline. }
        wind: { type: number, format: double, minimum: -20, maximum: 20 }
        isHandTimed: { type: boolean }
        isImperial: { type: boolean, description: The value was entered in feet and inches. }
        isPR: { type: boolean, x-go-name: IsPR, description: Computed by the server. }
        createdAt: { type: string, format: date-time }
        changedAt: { type: string, format: date-time }
    DisciplineInput:
      type: object
      required: [name, unit]
      properties:
        name: { type: string, maxLength: 80 }
        nameEs:
          {
            type: string,
            maxLength: 80,
            x-go-type-skip-optional-pointer: true,
            description: Defaults to name.,
          }
        unit: { $ref: '#/components/schemas/MarkUnit' }
        lowerIsBetter: { type: boolean, description: Defaults to true for seconds. }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        hasWind: { type: boolean, x-go-type-skip-optional-pointer: true }
        distanceMeters: { type: number, format: double, minimum: 1, maximum: 100000 }
    DisciplineList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Discipline' } }
        nextCursor: { type: string, nullable: true }
    MarkInput:
      type: object
      required: [athleteId, disciplineId, eventId, value]
      properties:
        id: { type: string, format: uuid, description: Makes a repeated POST harmless. }
        athleteId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        value:
          {
            type: number,
            format: double,
            description: 'Above 0, and below 36000 seconds or 120 meters.',
          }
        wind:
          {
            type: number,
            format: double,
            nullable: true,
            description: From -20 to 20. Rounded up to 0.1.,
          }
        isHandTimed: { type: boolean, x-go-type-skip-optional-pointer: true }
        isImperial: { type: boolean, x-go-type-skip-optional-pointer: true }
        createdAt: { type: string, format: date-time }
    MarkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Mark' } }
        nextCursor: { type: string, nullable: true }
