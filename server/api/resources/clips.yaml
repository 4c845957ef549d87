paths:
  /clips:
    get:
      operationId: listClips
      summary: Lists the clips that the viewer may watch, newest first.
      parameters:
        - { name: athleteId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of clips.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClipList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createClip
      summary: Adds an uploaded video to the library. Repeating the request changes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClipInput' } } }
      responses:
        '201':
          description: The clip.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
        default: { $ref: '#/components/responses/Failure' }
  /clips/{id}:
    get:
      operationId: getClip
      summary: Returns one clip.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The clip.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateClip
      summary: Replaces a clip's title and athlete tag.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClipDetails' } } }
      responses:
        '200':
          description: The clip.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClip
      summary: Deletes a clip with its files and render jobs. Composites made from it remain.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The clip is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /clips/{id}/shares/{athleteId}:
    put:
      operationId: shareClip
      summary: Puts a clip in an athlete's Locker and notifies the athlete and the guardians.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - { name: athleteId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The clip.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unshareClip
      summary: Removes a clip from an athlete's Locker.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - { name: athleteId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The clip.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
        default: { $ref: '#/components/responses/Failure' }
  /clips/{id}/shares/{athleteId}/read:
    put:
      operationId: markClipRead
      summary: Records that the athlete, or a guardian for the athlete, has opened a shared clip.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - { name: athleteId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The share is marked as read. }
        default: { $ref: '#/components/responses/Failure' }
  /shared-clips:
    get:
      operationId: listSharedClips
      summary: Lists the clips in the Lockers of the viewer and the viewer's children, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of shares.
          content: { application/json: { schema: { $ref: '#/components/schemas/SharedClipList' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Clip:
      type: object
      description: For an athlete or a guardian, sharedWith and watchedBy name only their family.
      required:
        [
          id,
          ownerId,
          title,
          media,
          isComposite,
          sourceDates,
          annotations,
          sharedWith,
          watchedBy,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        athleteId: { type: string, format: uuid }
        title: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        isComposite: { type: boolean }
        sourceDates:
          type: array
          description: For a composite, the createdAt of the two clips that it was made from.
          items: { type: string, format: date-time }
        annotations: { type: array, items: { $ref: '#/components/schemas/Annotation' } }
        sharedWith: { type: array, items: { type: string, format: uuid } }
        watchedBy: { type: array, items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time }
    ClipTitle: { type: string, minLength: 1, maxLength: 80 }
    ClipDetails:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/ClipTitle' }
        athleteId: { type: string, format: uuid }
    ClipInput:
      type: object
      required: [id, storageKey, title]
      properties:
        id: { type: string, format: uuid }
        storageKey: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/ClipTitle' }
        athleteId: { type: string, format: uuid }
        createdAt:
          type: string
          format: date-time
          description: When the clip was added on the phone. A later time than now is replaced by now.
    SharedClip:
      type: object
      required: [clip, athleteId, sharedAt, isRead, isSharedWithOthers]
      properties:
        clip: { $ref: '#/components/schemas/Clip' }
        athleteId: { type: string, format: uuid }
        sharedAt: { type: string, format: date-time }
        isRead: { type: boolean }
        isSharedWithOthers: { type: boolean }
    ClipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        nextCursor: { type: string, nullable: true }
    SharedClipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SharedClip' } }
        nextCursor: { type: string, nullable: true }
