paths:
  /club:
    put:
      operationId: updateClub
      summary: Sets the club's name and time zone. Admins only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubInput' } } }
      responses:
        '200':
          description: The club.
          content: { application/json: { schema: { $ref: '#/components/schemas/Club' } } }
        default: { $ref: '#/components/responses/Failure' }
  /seasons:
    get:
      operationId: listSeasons
      summary: Lists every season, earliest first.
      responses:
        '200':
          description: The seasons, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SeasonPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startSeason
      summary: Adds a season after all others. Admins only.
      description: A season that would still be running on startsOn ends on the day before.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SeasonInput' } } }
      responses:
        '201':
          description: The season.
          content: { application/json: { schema: { $ref: '#/components/schemas/Season' } } }
        default: { $ref: '#/components/responses/Failure' }
  /seasons/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateSeason
      summary: Sets a season's name and dates, which may not overlap another season. Admins only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SeasonInput' } } }
      responses:
        '200':
          description: The season.
          content: { application/json: { schema: { $ref: '#/components/schemas/Season' } } }
        default: { $ref: '#/components/responses/Failure' }
  /visibility:
    get:
      operationId: listVisibilityRules
      summary: Lists the roles that may see each resource.
      responses:
        '200':
          description: The rules, in one page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/VisibilityRulePage' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: setVisibility
      summary: Sets one cell of the matrix. A coach may set it for athletes and guardians only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisibilityInput' } } }
      responses:
        '200':
          description: The resource's rule.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisibilityRule' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Club:
      type: object
      required: [id, name, code, timeZone, renderSlots]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        code: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        renderSlots: { type: integer }
    Season:
      type: object
      description: Both dates are inclusive, in the club's time zone.
      required: [id, name, startsOn, endsOn]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
    VisibilityResource: { type: string, enum: [marks, attendance, clips, leaderboards] }
    VisibilityRule:
      type: object
      required: [resource, roles]
      properties:
        resource: { $ref: '#/components/schemas/VisibilityResource' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
    ClubInput:
      type: object
      required: [name, timeZone]
      properties:
        name: { type: string, maxLength: 200 }
        timeZone: { type: string, maxLength: 64 }
    SeasonInput:
      type: object
      required: [name, startsOn, endsOn]
      properties:
        name: { type: string, maxLength: 40 }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
    SeasonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Season' } }
        nextCursor: { type: string, nullable: true }
    VisibilityInput:
      type: object
      required: [resource, role, isVisible]
      properties:
        resource: { $ref: '#/components/schemas/VisibilityResource' }
        role: { $ref: '#/components/schemas/Role' }
        isVisible: { type: boolean }
    VisibilityRulePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VisibilityRule' } }
        nextCursor: { type: string, nullable: true }
