paths:
  /children/{id}/data:
    get:
      operationId: getChildData
      summary: Returns everything that the club holds about one of the viewer's linked children.
      description: The visibility matrix does not apply.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The child's profile and records.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChildData' } } }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/deletion:
    post:
      operationId: deleteChildData
      summary: Deletes the data of a linked child and deactivates the child's account for good.
      description: A repeated request returns the receipt of the first.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeletionInput' } } }
      responses:
        '200':
          description: The data is deleted.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DeletionReceipt' } } }
        default: { $ref: '#/components/responses/Failure' }
  /deletion-receipts:
    get:
      operationId: listDeletionReceipts
      summary: Lists the receipts for children who were linked to the viewer, the newest first.
      responses:
        '200':
          description: All of the receipts.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DeletionReceiptList' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ChildRecordKind:
      type: string
      enum:
        [
          marks,
          attendance,
          clips,
          votes,
          replies,
          laps,
          messages,
          clipShares,
          reactions,
          readReceipts,
          signups,
          reports,
          devices,
        ]
    ChildRecord:
      type: object
      required: [title, detail]
      properties:
        occurredAt: { type: string, format: date-time }
        title: { type: string, description: 'The text of the event, clip, message or post.' }
        detail:
          type: string
          description: >-
            By kind: the attendance status, the chosen option, the reply, the sender, the reaction,
            the slot, or the platform that receives pushes.
        disciplineId: { type: string, format: uuid }
        value: { type: number, format: double, description: 'A mark, or a lap in seconds.' }
        wind: { type: number, format: double }
        isHandTimed: { type: boolean }
        isImperial: { type: boolean }
        clipId: { type: string, format: uuid }
    ChildRecordGroup:
      type: object
      required: [kind, records]
      properties:
        kind: { $ref: '#/components/schemas/ChildRecordKind' }
        records: { type: array, items: { $ref: '#/components/schemas/ChildRecord' } }
    ChildData:
      type: object
      required: [profile, guardianNames, groups, clips]
      properties:
        profile: { $ref: '#/components/schemas/Member' }
        guardianNames: { type: array, items: { type: string } }
        groups: { type: array, items: { $ref: '#/components/schemas/ChildRecordGroup' } }
        clips:
          type: array
          description: The clips of the records, except unshared composites that show another athlete.
          items: { $ref: '#/components/schemas/Clip' }
    DeletionInput:
      type: object
      required: [confirmationName]
      properties:
        confirmationName:
          type: string
          maxLength: 1000
          description: The child's name. Case and accents are ignored.
    DeletedRecordCount:
      type: object
      required: [kind, count]
      properties:
        kind: { $ref: '#/components/schemas/ChildRecordKind' }
        count: { type: integer }
    DeletionReceipt:
      type: object
      required: [id, number, requesterId, counts, createdAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: string, example: 4F2A-91C7 }
        requesterId: { type: string, format: uuid }
        counts: { type: array, items: { $ref: '#/components/schemas/DeletedRecordCount' } }
        createdAt: { type: string, format: date-time }
    DeletionReceiptList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionReceipt' } }
        nextCursor: { type: string, nullable: true }
