paths:
  /signup-slots:
    get:
      operationId: listUpcomingSignupSlots
      summary: Lists the slots of every event that has not ended, or ended within the last day.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of slots.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlotPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/signup-slots:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listEventSignupSlots
      summary: Lists an event's slots in their order.
      responses:
        '200':
          description: The slots, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlotPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: editEventSignupSlots
      summary: Adds, renames and removes slots. Staff only.
      description: >-
        Slots that the request does not name stay, a renamed slot keeps its claim, and a repeated
        request changes nothing. An event has at most 50 slots.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlotEdits' } } }
      responses:
        '200':
          description: The event's slots, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlotPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /signup-slots/{id}/claims/{userId}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: claimSignupSlot
      summary: Claims an open slot for the viewer or a linked child.
      description: >-
        Answers 409 slot_taken if another member holds the slot, and 409 signup_closed if the event
        has ended or is cancelled or deleted.
      responses:
        '200':
          description: The slot.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlot' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: releaseSignupSlot
      summary: Releases the slot if userId holds it. Staff may release any member's claim.
      responses:
        '200':
          description: The slot.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignupSlot' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SignupSlot:
      type: object
      required: [id, eventId, label, sortOrder]
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        label: { type: string }
        sortOrder: { type: integer }
        userId: { type: string, format: uuid, description: Absent while the slot is open. }
    SignupSlotPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SignupSlot' } }
        nextCursor: { type: string, nullable: true }
    SignupSlotInput:
      type: object
      required: [id, label]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client for a new slot. }
        label: { type: string, maxLength: 100 }
    SignupSlotEdits:
      type: object
      required: [savedSlots, removedSlotIds]
      properties:
        savedSlots:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/SignupSlotInput' }
        removedSlotIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
