paths:
  /posts:
    get:
      operationId: listPosts
      summary: Lists the club's posts, newest first.
      parameters: [{ $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200':
          description: One page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createPost
      summary: Publishes a post, and pushes it if it is an announcement. Staff only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        '201':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getPost
      summary: Returns one post.
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePost
      summary: Removes a post with its files, reactions and replies. Staff or its author.
      responses:
        '204': { description: The post is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}/reactions/{emoji}:
    parameters:
      - { $ref: '#/components/parameters/PathId' }
      - name: emoji
        in: path
        required: true
        schema: { $ref: '#/components/schemas/ReactionEmoji' }
    put:
      operationId: addReaction
      summary: Adds a reaction of the viewer.
      responses:
        '204': { description: The reaction exists. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReaction
      summary: Removes a reaction of the viewer.
      responses:
        '204': { description: The reaction does not exist. }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}/replies:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listReplies
      summary: Lists the replies to a post, newest first.
      parameters: [{ $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200':
          description: One page of replies.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReply
      summary: Replies to a post.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '201':
          description: The reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
        default: { $ref: '#/components/responses/Failure' }
  /replies/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    delete:
      operationId: deleteReply
      summary: Removes a reply, which also settles its reports. Staff or its author.
      responses:
        '204': { description: The reply is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /replies/{id}/reports:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: reportReply
      summary: Reports a reply to staff.
      responses:
        '204': { description: The viewer's report is open. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: dismissReplyReports
      summary: Settles the reports of a reply and keeps the reply. Staff only.
      responses:
        '204': { description: The reply has no open report. }
        default: { $ref: '#/components/responses/Failure' }
  /reported-replies:
    get:
      operationId: listReportedReplies
      summary: Lists the replies with an open report, newest first. Staff only.
      parameters: [{ $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200':
          description: One page of reported replies.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportedReplyPage' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReactionEmoji: { type: string, enum: [flame, clap, heart] }
    TimelineAuthor:
      type: object
      required: [id, name, role]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        group: { $ref: '#/components/schemas/TrainingGroup' }
    PostInput:
      type: object
      description: A post needs a body or a file.
      required: [body]
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with this id returns the stored post.
        body: { type: string, maxLength: 10000 }
        isAnnouncement: { type: boolean, x-go-type-skip-optional-pointer: true }
        mediaKeys:
          type: array
          description: Storage keys of the author's unattached uploads, in display order.
          maxItems: 10
          items: { type: string, format: uuid }
    Post:
      type: object
      required:
        [id, author, body, isAnnouncement, createdAt, media, reactions, replyCount, latestReplies]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/TimelineAuthor' }
        body: { type: string }
        isAnnouncement: { type: boolean }
        createdAt: { type: string, format: date-time }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        reactions:
          type: array
          description: One entry per emoji that somebody has chosen.
          items: { $ref: '#/components/schemas/ReactionSummary' }
        replyCount: { type: integer }
        latestReplies:
          type: array
          description: The last two replies, oldest first.
          items: { $ref: '#/components/schemas/Reply' }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
    ReactionSummary:
      type: object
      required: [emoji, count, hasViewerReacted]
      properties:
        emoji: { $ref: '#/components/schemas/ReactionEmoji' }
        count: { type: integer }
        hasViewerReacted: { type: boolean }
    ReplyInput:
      type: object
      required: [body]
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with this id returns the stored reply.
        body: { type: string, maxLength: 10000 }
    Reply:
      type: object
      required: [id, postId, author, body, createdAt, hasViewerReported]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/TimelineAuthor' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        hasViewerReported: { type: boolean }
    ReplyPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        nextCursor: { type: string, nullable: true }
    ReportedReply:
      type: object
      description: Names no reporter, because the reply's author may be staff.
      required: [reply, reportCount]
      properties:
        reply: { $ref: '#/components/schemas/Reply' }
        reportCount: { type: integer }
    ReportedReplyPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportedReply' } }
        nextCursor: { type: string, nullable: true }
