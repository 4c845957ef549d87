paths:
  /clips/{id}/annotations:
    post:
      operationId: createAnnotation
      summary: Adds a drawing to a clip. An id that the clip already has changes nothing.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Annotation' } } }
      responses:
        '204': { description: The annotation is saved. }
        default: { $ref: '#/components/responses/Failure' }
  /clips/{id}/annotations/{annotationId}:
    delete:
      operationId: deleteAnnotation
      summary: Removes a drawing from a clip, if the clip has it.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - { name: annotationId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The clip no longer has the annotation. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    FramePoint:
      type: object
      description: Fractions of the upright frame's width and height, from its top left corner.
      required: [x, y]
      properties:
        x: { type: number, format: double, minimum: 0, maximum: 1 }
        y: { type: number, format: double, minimum: 0, maximum: 1 }
    AnnotationShape: { type: string, enum: [line, arrow, circle, text] }
    Annotation:
      type: object
      description: A drawing that is visible for one second from atMs.
      required: [id, atMs, shape, points, color]
      properties:
        id: { type: string, format: uuid }
        atMs: { type: integer, minimum: 0, maximum: 601000 }
        shape: { $ref: '#/components/schemas/AnnotationShape' }
        points:
          type: array
          description: >-
            The start and the end of a line or an arrow, the center and one point of a circle, or
            the center of a text.
          minItems: 1
          maxItems: 2
          items: { $ref: '#/components/schemas/FramePoint' }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        text: { type: string, maxLength: 40, description: Present for the text shape only. }
