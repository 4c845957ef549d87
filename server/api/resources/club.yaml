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
