paths:
  /me/push-registration:
    put:
      operationId: registerPushDevice
      summary: Sets the push token of this session's device and the categories that it receives.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRegistration' } } }
      responses:
        '204': { description: The registration is saved. It ends with the session. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    PushCategory: { type: string, enum: [announcements, results, messages] }
    PushPlatform: { type: string, enum: [ios, android] }
    PushScreen: { type: string, enum: [message, post, clip, progress, event] }
    PushRegistration:
      type: object
      required: [token, platform, categories]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096, description: The APNs or FCM token. }
        platform: { $ref: '#/components/schemas/PushPlatform' }
        categories:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/PushCategory' }
    PushData:
      type: object
      description: The data of a push, which names the screen that a tap opens.
      required: [clubId, screen, itemId]
      properties:
        clubId: { type: string, format: uuid }
        screen: { $ref: '#/components/schemas/PushScreen' }
        itemId:
          type: string
          format: uuid
          description: The message, post, clip or event; for progress, the discipline.
        athleteId: { type: string, format: uuid }
