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
