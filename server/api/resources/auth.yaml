paths:
  /auth/login:
    post:
      operationId: logIn
      summary: Opens a session in every club where the email and the password both verify.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginInput' } } }
      responses:
        '200':
          description: The sessions, with the named club first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/activate:
    post:
      operationId: activateAccount
      summary: Sets a password with an activation or reset code, and opens a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActivationInput' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The answer is the same for an unknown club or email.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } }
      responses:
        '204': { description: The request was accepted. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the session.
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the viewer's password and ends the viewer's other sessions.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } }
      responses:
        '204': { description: The password has changed. }
        default: { $ref: '#/components/responses/Failure' }
  /me/locale:
    put:
      operationId: setLocale
      summary: Sets the language of the viewer's mail and pushes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocaleInput' } } }
      responses:
        '204': { description: The locale is saved. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}/activation-code:
    post:
      operationId: createActivationCode
      summary: Creates a code for an account that was never activated.
      description: An admin may do so for any member, a coach for athletes only.
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '201':
          description: The code, which replaces any code shown earlier.
          content: { application/json: { schema: { $ref: '#/components/schemas/ActivationCode' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invitations:
    post:
      operationId: sendInvitations
      summary: Mails an activation code to members who have an email and no password.
      description: An admin may invite any member, a coach athletes and guardians only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '202':
          description: The mails are queued.
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitationResult' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    LoginInput:
      type: object
      required: [clubCode, email, password]
      properties:
        clubCode: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
        password: { type: string, maxLength: 1000 }
        locale: { $ref: '#/components/schemas/Locale' }
    ActivationInput:
      type: object
      required: [clubCode, email, code, password]
      properties:
        clubCode: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 100 }
        password: { $ref: '#/components/schemas/NewPassword' }
        locale: { $ref: '#/components/schemas/Locale' }
    PasswordResetInput:
      type: object
      required: [clubCode, email]
      properties:
        clubCode: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
    PasswordChangeInput:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        password: { $ref: '#/components/schemas/NewPassword' }
    NewPassword:
      type: string
      minLength: 8
      maxLength: 72
      description: At most 72 bytes in UTF-8.
    LocaleInput:
      type: object
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
    SessionList:
      type: object
      required: [sessions]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
    Session:
      type: object
      required: [token, user, club]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Member' }
        club: { $ref: '#/components/schemas/Club' }
    ActivationCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    InvitationInput:
      type: object
      properties:
        memberIds:
          type: array
          description: Omit to invite every member whom the viewer may invite.
          maxItems: 20000
          uniqueItems: true
          items: { type: string, format: uuid }
    InvitationResult:
      type: object
      required: [invitedCount]
      properties:
        invitedCount: { type: integer }
