openapi: 3.0.3
info:
  title: Splitline API
  version: 0.2.0
  description: >-
    Every operation acts in the club of its session token. An id from another club and an unknown
    id both get 403 access_denied.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process accepts requests.
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the process can reach PostgreSQL.
      security: []
      responses:
        '200':
          description: The process is ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PageCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Failure:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A snake_case code that clients translate. }
        message: { type: string, description: Technical English; not for display. }
        fields:
          type: object
          description: A snake_case code for each invalid field, by field name.
          additionalProperties: { type: string }
    Role: { type: string, enum: [admin, coach, athlete, guardian] }
    Locale: { type: string, enum: [en, es] }
    TrainingGroup: { type: string, enum: [sprints, hurdles, distance, jumps, throws, relays] }
