paths:
  /lockers:
    get:
      operationId: listLockers
      summary: Counts the unread messages of the viewer and of each linked child that has any.
      responses:
        '200':
          description: The unread counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/LockerList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /lockers/{athleteId}/messages:
    get:
      operationId: listLockerMessages
      summary: Lists the pinned polls of one athlete and then the other messages, each newest first.
      parameters:
        - { $ref: '#/components/parameters/LockerAthleteId' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200':
          description: One page of messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/LockerPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /lockers/{athleteId}/messages/{id}:
    get:
      operationId: getLockerMessage
      summary: Returns one message of an athlete without marking it read.
      parameters:
        - { $ref: '#/components/parameters/LockerAthleteId' }
        - { $ref: '#/components/parameters/PathId' }
      responses:
        '200':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/LockerMessage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/read-receipts/{athleteId}:
    put:
      operationId: markMessageRead
      summary: Records that the athlete or a guardian opened the message. The first receipt stays.
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/LockerAthleteId' }
      responses:
        '204': { description: The receipt is saved. }
        default: { $ref: '#/components/responses/Failure' }
  /polls/{id}/votes/{athleteId}:
    put:
      operationId: castVote
      summary: Sets the athlete's vote and marks the message read. A closed poll answers 409.
      parameters:
        - { $ref: '#/components/parameters/PathId' }
        - { $ref: '#/components/parameters/LockerAthleteId' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteInput' } } }
      responses:
        '204': { description: The vote is saved. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    LockerAthleteId:
      { name: athleteId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    VoteInput:
      type: object
      required: [optionIndex]
      properties:
        optionIndex: { type: integer, minimum: 0 }
    Locker:
      type: object
      required: [athleteId, unreadCount]
      properties:
        athleteId: { type: string, format: uuid }
        unreadCount: { type: integer }
    LockerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Locker' } }
        nextCursor: { type: string, nullable: true }
    LockerMessage:
      type: object
      required: [message, recipient]
      properties:
        message: { $ref: '#/components/schemas/Message' }
        recipient: { $ref: '#/components/schemas/MessageRecipient' }
        isPinned:
          type: boolean
          description: In a list, true for an open poll that is unanswered or was answered in the last day.
    LockerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LockerMessage' } }
        nextCursor: { type: string, nullable: true }
