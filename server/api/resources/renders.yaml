paths:
  /club/capacity:
    get:
      operationId: getCapacity
      summary: Returns the club's render slots and how many are in use.
      responses:
        '200':
          description: The capacity.
          content: { application/json: { schema: { $ref: '#/components/schemas/Capacity' } } }
        default: { $ref: '#/components/responses/Failure' }
  /render-jobs:
    get:
      operationId: listRenderJobs
      summary: Lists the club's render jobs, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of jobs.
          content: { application/json: { schema: { $ref: '#/components/schemas/RenderJobList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createRenderJob
      summary: Queues a composite of two clips with their current annotations.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RenderJobInput' } } }
      responses:
        '201':
          description: The job, which is running if a slot was free and both clips are transcoded.
          content: { application/json: { schema: { $ref: '#/components/schemas/RenderJob' } } }
        default: { $ref: '#/components/responses/Failure' }
  /render-jobs/{id}:
    get:
      operationId: getRenderJob
      summary: Returns one render job.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/RenderJob' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRenderJob
      summary: Cancels a queued job or dismisses a finished one. A running job gets 409.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The job is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /render-jobs/{id}/retry:
    post:
      operationId: retryRenderJob
      summary: Puts a failed job at the end of the queue.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/RenderJob' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ClipAlignment:
      type: object
      description: The zoom around center applies first, then the rotation, then the mirror.
      required: [isMirrored, quarterTurns, zoom, center]
      properties:
        isMirrored: { type: boolean }
        quarterTurns: { type: integer, minimum: 0, maximum: 3, description: Clockwise. }
        zoom: { type: number, format: double, minimum: 1, maximum: 4 }
        center: { $ref: '#/components/schemas/FramePoint' }
    CompositeLayout: { type: string, enum: [sideBySide, stacked] }
    Capacity:
      type: object
      required: [renderSlots, runningCount, queuedCount]
      properties:
        renderSlots: { type: integer }
        runningCount: { type: integer }
        queuedCount: { type: integer }
    RenderState: { type: string, enum: [queued, running, done, failed] }
    RenderFailure: { type: string, enum: [clip_unreadable, interrupted, athlete_deleted] }
    RenderJobInput:
      type: object
      required: [clipA, clipB, offsetMs]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Makes a repeated request return the first job.,
          }
        clipA: { type: string, format: uuid }
        clipB: { type: string, format: uuid }
        offsetMs:
          type: integer
          minimum: -601000
          maximum: 601000
          description: A time in clip B minus the time in clip A that is shown with it.
        alignmentA: { $ref: '#/components/schemas/ClipAlignment' }
        alignmentB: { $ref: '#/components/schemas/ClipAlignment' }
        layout: { $ref: '#/components/schemas/CompositeLayout' }
    RenderJob:
      type: object
      required: [id, clipA, clipB, offsetMs, title, state, progress, createdAt]
      properties:
        id: { type: string, format: uuid }
        clipA: { type: string, format: uuid }
        clipB: { type: string, format: uuid }
        offsetMs: { type: integer }
        title: { type: string, description: The title of the composite. }
        athleteId: { type: string, format: uuid, description: The athlete tag of the composite. }
        state: { $ref: '#/components/schemas/RenderState' }
        progress: { type: number, format: double, description: From 0 to 1. }
        queuePosition: { type: integer, description: 1 for the first queued job. }
        failureCode: { $ref: '#/components/schemas/RenderFailure' }
        outputClipId: { type: string, format: uuid }
        outputDurationMs: { type: integer }
        createdAt: { type: string, format: date-time }
    RenderJobList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RenderJob' } }
        nextCursor: { type: string, nullable: true }
