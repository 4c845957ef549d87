components:
  schemas:
    Member:
      type: object
      required: [id, role, name, locale, isActivated, isArchived]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        name: { type: string }
        email: { type: string, description: Sent to staff and to the member only. }
        locale: { $ref: '#/components/schemas/Locale' }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        isActivated: { type: boolean }
        isArchived: { type: boolean }
    GuardianLink:
      type: object
      required: [id, guardianId, athleteId]
      properties:
        id: { type: string, format: uuid }
        guardianId: { type: string, format: uuid }
        athleteId: { type: string, format: uuid }
