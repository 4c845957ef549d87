paths:
  /messages:
    get:
      operationId: listMessages
      summary: Lists the club's messages for staff, newest first.
      parameters:
        - { $ref: '#/components/parameters/PageCursor' }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/MessageFilter' } }
        - name: search
          in: query
          description: Words that must all occur in the text or in the recipient's name.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: One page of messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendMessage
      summary: Sends a message to one athlete or to the whole club.
      description: >-
        Repeating a request with the same id sends nothing again. The same id with other content
        gets 409 message_already_sent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}:
    get:
      operationId: getMessage
      summary: Returns a message with each recipient's receipt and vote, for staff.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '200':
          description: The message and its recipients.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageDetail' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/reminders:
    post:
      operationId: remindUnreadRecipients
      summary: Pushes the message again to the families that have not read it, once in 10 minutes.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '202':
          description: The pushes are queued.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReminderResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /polls/{id}/close:
    post:
      operationId: closePoll
      summary: Closes a poll now, unless it is closed already.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: The poll is closed. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MessageFilter: { type: string, enum: [all, club, direct, polls] }
    MessageInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        recipientId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null or absent for the whole club.,
          }
        body: { type: string, maxLength: 10000 }
        poll: { $ref: '#/components/schemas/PollInput' }
    PollInput:
      type: object
      required: [options]
      properties:
        options: { type: array, minItems: 2, maxItems: 6, items: { type: string, maxLength: 100 } }
        closesAt: { type: string, format: date-time, nullable: true }
    Message:
      type: object
      required: [id, authorId, body, createdAt, recipientCount, readCount]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        recipientId: { type: string, format: uuid, description: Absent for the whole club. }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        recipientCount: { type: integer }
        readCount: { type: integer }
        lastReadAt: { type: string, format: date-time }
        poll: { $ref: '#/components/schemas/Poll' }
    Poll:
      type: object
      required: [id, options, voteCounts, isClosed]
      properties:
        id: { type: string, format: uuid }
        options: { type: array, items: { type: string } }
        voteCounts: { type: array, items: { type: integer }, description: One count per option. }
        closesAt: { type: string, format: date-time }
        isClosed: { type: boolean, description: By the server's clock. }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageDetail:
      type: object
      required: [message, recipients]
      properties:
        message: { $ref: '#/components/schemas/Message' }
        recipients: { type: array, items: { $ref: '#/components/schemas/MessageRecipient' } }
        remindedAt: { type: string, format: date-time }
    MessageRecipient:
      type: object
      description: One athlete's receipt and vote. readerId and voterId name who acted.
      required: [athleteId]
      properties:
        athleteId: { type: string, format: uuid }
        readAt: { type: string, format: date-time }
        readerId: { type: string, format: uuid }
        optionIndex: { type: integer }
        voterId: { type: string, format: uuid }
    ReminderResult:
      type: object
      required: [remindedCount]
      properties:
        remindedCount: { type: integer, description: The number of athletes. }
