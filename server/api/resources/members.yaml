paths:
  /members:
    get:
      operationId: listMembers
      summary: Lists the members, archived ones included.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createMember
      summary: Creates an account without a password. A coach may create athletes only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewMemberInput' } } }
      responses:
        '201':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}:
    put:
      operationId: updateMember
      summary: Edits a member. A coach may edit the name and group of an active athlete only.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}/archive:
    post:
      operationId: archiveMember
      summary: Ends a member's sessions and codes, and keeps the history. Admins only.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The member is archived. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}/restore:
    post:
      operationId: restoreMember
      summary: Lets an archived member sign in again. Admins only.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The member is active. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}/guardians/{guardianId}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - { name: guardianId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: linkGuardian
      summary: Makes an adult a guardian of an athlete. Admins only.
      responses:
        '204': { description: The link exists. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlinkGuardian
      summary: Removes a guardian link. Admins only.
      responses:
        '204': { description: The link does not exist. }
        default: { $ref: '#/components/responses/Failure' }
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
    MemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    MemberAccountInput:
      type: object
      required: [role, email, locale]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string, maxLength: 254, description: Empty for an athlete without a login. }
        locale: { $ref: '#/components/schemas/Locale' }
    MemberInput:
      type: object
      description: Without account, the role, email and locale stay as they are.
      required: [name]
      properties:
        name: { type: string, maxLength: 200 }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        account: { $ref: '#/components/schemas/MemberAccountInput' }
    NewMemberInput:
      type: object
      required: [id, name, account]
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeated request returns the stored member.
        name: { type: string, maxLength: 200 }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        account: { $ref: '#/components/schemas/MemberAccountInput' }
        guardian: { $ref: '#/components/schemas/NewGuardianInput' }
    NewGuardianInput:
      type: object
      description: >-
        Links a new athlete to the adult with this email, who is created if absent. Errors are
        reported at the fields guardianName and guardianEmail.
      required: [name, email]
      properties:
        name: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254 }
