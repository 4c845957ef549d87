paths:
  /media/upload:
    post:
      operationId: uploadMedia
      summary: Stores a photo or a video. Staff only.
      description: >-
        A photo is JPEG, PNG, WebP, GIF or BMP, of at most 25 MB. A video is MP4 or QuickTime, of at
        most 1 GB, 10 minutes and 4K. An upload that is not attached within 7 days is deleted.
      x-max-body-bytes: 1074790400
      x-handler-validates-body: true
      parameters:
        - name: clientId
          in: query
          description: Becomes the storageKey. A repeated upload returns the stored file.
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Failure' }
  /media/{key}:
    get:
      operationId: getMedia
      summary: Serves a file to those who may read the post or clip to which it is attached.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: variant, in: query, schema: { $ref: '#/components/schemas/MediaVariant' } }
        - name: childId
          in: query
          description: Reads the file of one of `clips` in this linked child's ChildData, regardless of the visibility matrix.
          schema: { type: string, format: uuid }
        - { name: Range, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The whole JPEG or MP4 file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested byte range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '416':
          description: The range starts after the end of the file.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MediaKind: { type: string, enum: [photo, video] }
    MediaState:
      type: string
      description: Only a ready file can be fetched. A failed one is a video that does not decode.
      enum: [processing, ready, failed]
    MediaVariant:
      type: string
      description: >-
        full, the default, is the large photo or the playback rendition. preview is the feed-size
        photo or the poster. strip is ten frames of a video side by side.
      enum: [full, preview, strip]
    Media:
      type: object
      description: Describes the full variant. The duration and frame values of a photo are 0.
      required: [storageKey, kind, state, width, height, durationMs, frameRate, frameCount]
      properties:
        storageKey: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        state: { $ref: '#/components/schemas/MediaState' }
        width: { type: integer }
        height: { type: integer }
        durationMs: { type: integer }
        frameRate: { type: integer }
        frameCount: { type: integer }
