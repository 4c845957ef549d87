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
