# Code generated from resources/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Splitline API
  version: 0.2.0
  description: Every operation acts in the club of its session token. An id from
    another club and an unknown id both get 403 access_denied.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process accepts requests.
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the process can reach PostgreSQL.
      security: []
      responses:
        "200":
          description: The process is ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Failure"
  /clips/{id}/annotations:
    post:
      operationId: createAnnotation
      summary: Adds a drawing to a clip. An id that the clip already has changes
        nothing.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Annotation"
      responses:
        "204":
          description: The annotation is saved.
        default:
          $ref: "#/components/responses/Failure"
  /clips/{id}/annotations/{annotationId}:
    delete:
      operationId: deleteAnnotation
      summary: Removes a drawing from a clip, if the clip has it.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: annotationId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The clip no longer has the annotation.
        default:
          $ref: "#/components/responses/Failure"
  /auth/login:
    post:
      operationId: logIn
      summary: Opens a session in every club where the email and the password both
        verify.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LoginInput"
      responses:
        "200":
          description: The sessions, with the named club first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionList"
        default:
          $ref: "#/components/responses/Failure"
  /auth/activate:
    post:
      operationId: activateAccount
      summary: Sets a password with an activation or reset code, and opens a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivationInput"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionList"
        default:
          $ref: "#/components/responses/Failure"
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The answer is the same for an unknown club or email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetInput"
      responses:
        "204":
          description: The request was accepted.
        default:
          $ref: "#/components/responses/Failure"
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the session.
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Failure"
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the viewer's password and ends the viewer's other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChangeInput"
      responses:
        "204":
          description: The password has changed.
        default:
          $ref: "#/components/responses/Failure"
  /me/locale:
    put:
      operationId: setLocale
      summary: Sets the language of the viewer's mail and pushes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LocaleInput"
      responses:
        "204":
          description: The locale is saved.
        default:
          $ref: "#/components/responses/Failure"
  /members/{id}/activation-code:
    post:
      operationId: createActivationCode
      summary: Creates a code for an account that was never activated.
      description: An admin may do so for any member, a coach for athletes only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "201":
          description: The code, which replaces any code shown earlier.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivationCode"
        default:
          $ref: "#/components/responses/Failure"
  /invitations:
    post:
      operationId: sendInvitations
      summary: Mails an activation code to members who have an email and no password.
      description: An admin may invite any member, a coach athletes and guardians only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationInput"
      responses:
        "202":
          description: The mails are queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationResult"
        default:
          $ref: "#/components/responses/Failure"
  /children/{id}/data:
    get:
      operationId: getChildData
      summary: Returns everything that the club holds about one of the viewer's linked
        children.
      description: The visibility matrix does not apply.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The child's profile and records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChildData"
        default:
          $ref: "#/components/responses/Failure"
  /children/{id}/deletion:
    post:
      operationId: deleteChildData
      summary: Deletes the data of a linked child and deactivates the child's account
        for good.
      description: A repeated request returns the receipt of the first.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeletionInput"
      responses:
        "200":
          description: The data is deleted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionReceipt"
        default:
          $ref: "#/components/responses/Failure"
  /deletion-receipts:
    get:
      operationId: listDeletionReceipts
      summary: Lists the receipts for children who were linked to the viewer, the
        newest first.
      responses:
        "200":
          description: All of the receipts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionReceiptList"
        default:
          $ref: "#/components/responses/Failure"
  /clips:
    get:
      operationId: listClips
      summary: Lists the clips that the viewer may watch, newest first.
      parameters:
        - name: athleteId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of clips.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClipList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createClip
      summary: Adds an uploaded video to the library. Repeating the request changes
        nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClipInput"
      responses:
        "201":
          description: The clip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clip"
        default:
          $ref: "#/components/responses/Failure"
  /clips/{id}:
    get:
      operationId: getClip
      summary: Returns one clip.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The clip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clip"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: updateClip
      summary: Replaces a clip's title and athlete tag.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClipDetails"
      responses:
        "200":
          description: The clip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clip"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteClip
      summary: Deletes a clip with its files and render jobs. Composites made from it
        remain.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The clip is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /clips/{id}/shares/{athleteId}:
    put:
      operationId: shareClip
      summary: Puts a clip in an athlete's Locker and notifies the athlete and the
        guardians.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: athleteId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The clip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clip"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: unshareClip
      summary: Removes a clip from an athlete's Locker.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: athleteId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The clip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clip"
        default:
          $ref: "#/components/responses/Failure"
  /clips/{id}/shares/{athleteId}/read:
    put:
      operationId: markClipRead
      summary: Records that the athlete, or a guardian for the athlete, has opened a
        shared clip.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: athleteId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The share is marked as read.
        default:
          $ref: "#/components/responses/Failure"
  /shared-clips:
    get:
      operationId: listSharedClips
      summary: Lists the clips in the Lockers of the viewer and the viewer's children,
        newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of shares.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedClipList"
        default:
          $ref: "#/components/responses/Failure"
  /club:
    put:
      operationId: updateClub
      summary: Sets the club's name and time zone. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClubInput"
      responses:
        "200":
          description: The club.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Club"
        default:
          $ref: "#/components/responses/Failure"
  /seasons:
    get:
      operationId: listSeasons
      summary: Lists every season, earliest first.
      responses:
        "200":
          description: The seasons, in one page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SeasonPage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: startSeason
      summary: Adds a season after all others. Admins only.
      description: A season that would still be running on startsOn ends on the day before.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SeasonInput"
      responses:
        "201":
          description: The season.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Season"
        default:
          $ref: "#/components/responses/Failure"
  /seasons/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: updateSeason
      summary: Sets a season's name and dates, which may not overlap another season.
        Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SeasonInput"
      responses:
        "200":
          description: The season.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Season"
        default:
          $ref: "#/components/responses/Failure"
  /visibility:
    get:
      operationId: listVisibilityRules
      summary: Lists the roles that may see each resource.
      responses:
        "200":
          description: The rules, in one page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VisibilityRulePage"
        default:
          $ref: "#/components/responses/Failure"
    patch:
      operationId: setVisibility
      summary: Sets one cell of the matrix. A coach may set it for athletes and
        guardians only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VisibilityInput"
      responses:
        "200":
          description: The resource's rule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VisibilityRule"
        default:
          $ref: "#/components/responses/Failure"
  /events:
    get:
      operationId: listEvents
      summary: Lists meets and practices, hidden ones included.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createEvent
      summary: Adds an event.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EventInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/Failure"
  /events/{id}:
    get:
      operationId: getEvent
      summary: Returns one event.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: updateEvent
      summary: Replaces an event.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EventInput"
      responses:
        "200":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteEvent
      summary: Sets isHidden on an event. Its records stay.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The event is hidden.
        default:
          $ref: "#/components/responses/Failure"
  /leaderboards/{kind}:
    get:
      operationId: getLeaderboard
      summary: Ranks the active athletes over one season.
      parameters:
        - name: kind
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/LeaderboardKind"
        - name: seasonId
          in: query
          description: Defaults to the latest season that has started.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The leaderboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
        default:
          $ref: "#/components/responses/Failure"
  /lockers:
    get:
      operationId: listLockers
      summary: Counts the unread messages of the viewer and of each linked child that
        has any.
      responses:
        "200":
          description: The unread counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LockerList"
        default:
          $ref: "#/components/responses/Failure"
  /lockers/{athleteId}/messages:
    get:
      operationId: listLockerMessages
      summary: Lists the pinned polls of one athlete and then the other messages, each
        newest first.
      parameters:
        - $ref: "#/components/parameters/LockerAthleteId"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LockerPage"
        default:
          $ref: "#/components/responses/Failure"
  /lockers/{athleteId}/messages/{id}:
    get:
      operationId: getLockerMessage
      summary: Returns one message of an athlete without marking it read.
      parameters:
        - $ref: "#/components/parameters/LockerAthleteId"
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LockerMessage"
        default:
          $ref: "#/components/responses/Failure"
  /messages/{id}/read-receipts/{athleteId}:
    put:
      operationId: markMessageRead
      summary: Records that the athlete or a guardian opened the message. The first
        receipt stays.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/LockerAthleteId"
      responses:
        "204":
          description: The receipt is saved.
        default:
          $ref: "#/components/responses/Failure"
  /polls/{id}/votes/{athleteId}:
    put:
      operationId: castVote
      summary: Sets the athlete's vote and marks the message read. A closed poll
        answers 409.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/LockerAthleteId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoteInput"
      responses:
        "204":
          description: The vote is saved.
        default:
          $ref: "#/components/responses/Failure"
  /mark-imports/preview:
    post:
      operationId: previewMarkImport
      summary: Reports what importing result files would do. Stores nothing.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/MarkImportForm"
      responses:
        "200":
          description: Every result in the files, and the questions that they raise.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MarkImportPreview"
        default:
          $ref: "#/components/responses/Failure"
  /mark-imports:
    post:
      operationId: applyMarkImport
      summary: Stores, in one transaction, the rows that the preview reports as ready.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/MarkImportForm"
      responses:
        "200":
          description: What was stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MarkImportTotals"
        default:
          $ref: "#/components/responses/Failure"
  /disciplines:
    get:
      operationId: listDisciplines
      summary: Lists the club's disciplines.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DisciplineList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createDiscipline
      summary: Adds a discipline. A name that is in use gets discipline_exists.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DisciplineInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Discipline"
        default:
          $ref: "#/components/responses/Failure"
  /marks:
    get:
      operationId: listMarks
      summary: Lists the marks that the viewer may read.
      parameters:
        - name: athleteId
          in: query
          schema:
            type: string
            format: uuid
        - name: disciplineId
          in: query
          schema:
            type: string
            format: uuid
        - name: eventId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MarkList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createMark
      summary: Adds a mark and recomputes the PR.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Mark"
        default:
          $ref: "#/components/responses/Failure"
  /marks/{id}:
    get:
      operationId: getMark
      summary: Returns one mark.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Mark"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: updateMark
      summary: Replaces a mark and recomputes the PR.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkInput"
      responses:
        "200":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Mark"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteMark
      summary: Deletes a mark and recomputes the PR.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The row is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /media/upload:
    post:
      operationId: uploadMedia
      summary: Stores a photo or a video. Staff only.
      description: A photo is JPEG, PNG, WebP, GIF or BMP, of at most 25 MB. A video
        is MP4 or QuickTime, of at most 1 GB, 10 minutes and 4K. An upload that
        is not attached within 7 days is deleted.
      x-max-body-bytes: 1074790400
      x-handler-validates-body: true
      parameters:
        - name: clientId
          in: query
          description: Becomes the storageKey. A repeated upload returns the stored file.
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/Failure"
  /media/{key}:
    get:
      operationId: getMedia
      summary: Serves a file to those who may read the post or clip to which it is
        attached.
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: variant
          in: query
          schema:
            $ref: "#/components/schemas/MediaVariant"
        - name: childId
          in: query
          description: Reads the file of one of `clips` in this linked child's ChildData,
            regardless of the visibility matrix.
          schema:
            type: string
            format: uuid
        - name: Range
          in: header
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: The whole JPEG or MP4 file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested byte range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "416":
          description: The range starts after the end of the file.
        default:
          $ref: "#/components/responses/Failure"
  /members:
    get:
      operationId: listMembers
      summary: Lists the members, archived ones included.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberPage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createMember
      summary: Creates an account without a password. A coach may create athletes only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewMemberInput"
      responses:
        "201":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Failure"
  /members/{id}:
    put:
      operationId: updateMember
      summary: Edits a member. A coach may edit the name and group of an active
        athlete only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberInput"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Failure"
  /members/{id}/archive:
    post:
      operationId: archiveMember
      summary: Ends a member's sessions and codes, and keeps the history. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The member is archived.
        default:
          $ref: "#/components/responses/Failure"
  /members/{id}/restore:
    post:
      operationId: restoreMember
      summary: Lets an archived member sign in again. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The member is active.
        default:
          $ref: "#/components/responses/Failure"
  /members/{id}/guardians/{guardianId}:
    parameters:
      - $ref: "#/components/parameters/PathId"
      - name: guardianId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    put:
      operationId: linkGuardian
      summary: Makes an adult a guardian of an athlete. Admins only.
      responses:
        "204":
          description: The link exists.
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: unlinkGuardian
      summary: Removes a guardian link. Admins only.
      responses:
        "204":
          description: The link does not exist.
        default:
          $ref: "#/components/responses/Failure"
  /messages:
    get:
      operationId: listMessages
      summary: Lists the club's messages for staff, newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - name: filter
          in: query
          schema:
            $ref: "#/components/schemas/MessageFilter"
        - name: search
          in: query
          description: Words that must all occur in the text or in the recipient's name.
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: One page of messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: sendMessage
      summary: Sends a message to one athlete or to the whole club.
      description: Repeating a request with the same id sends nothing again. The same
        id with other content gets 409 message_already_sent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageInput"
      responses:
        "201":
          description: The message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Failure"
  /messages/{id}:
    get:
      operationId: getMessage
      summary: Returns a message with each recipient's receipt and vote, for staff.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The message and its recipients.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessageDetail"
        default:
          $ref: "#/components/responses/Failure"
  /messages/{id}/reminders:
    post:
      operationId: remindUnreadRecipients
      summary: Pushes the message again to the families that have not read it, once in
        10 minutes.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "202":
          description: The pushes are queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderResult"
        default:
          $ref: "#/components/responses/Failure"
  /polls/{id}/close:
    post:
      operationId: closePoll
      summary: Closes a poll now, unless it is closed already.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The poll is closed.
        default:
          $ref: "#/components/responses/Failure"
  /attendance:
    get:
      operationId: listAttendance
      summary: Lists the attendance rows that the viewer may read.
      parameters:
        - name: eventId
          in: query
          schema:
            type: string
            format: uuid
        - name: athleteId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttendanceList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: saveAttendance
      summary: Sets an athlete's status at an event.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AttendanceInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attendance"
        default:
          $ref: "#/components/responses/Failure"
  /attendance/{id}:
    delete:
      operationId: deleteAttendance
      summary: Clears an athlete's status.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The row is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /notes:
    get:
      operationId: listNotes
      summary: Lists practice notes. Staff only.
      parameters:
        - name: eventId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeNoteList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: saveNote
      summary: Sets the viewer's note for an event.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PracticeNoteInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeNote"
        default:
          $ref: "#/components/responses/Failure"
  /notes/{id}:
    delete:
      operationId: deleteNote
      summary: Deletes a note of the viewer.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The row is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /stopwatch-sessions:
    get:
      operationId: listStopwatchSessions
      summary: Lists stopwatch sessions with the laps that the viewer may read.
      parameters:
        - name: eventId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page, ordered by id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StopwatchSessionList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createStopwatchSession
      summary: Adds a stopwatch session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StopwatchSessionInput"
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StopwatchSession"
        default:
          $ref: "#/components/responses/Failure"
  /stopwatch-sessions/{id}:
    get:
      operationId: getStopwatchSession
      summary: Returns one stopwatch session with the laps that the viewer may read.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StopwatchSession"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: updateStopwatchSession
      summary: Replaces a stopwatch session.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StopwatchSessionInput"
      responses:
        "200":
          description: The stored row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StopwatchSession"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteStopwatchSession
      summary: Deletes a stopwatch session.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The row is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /me/push-registration:
    put:
      operationId: registerPushDevice
      summary: Sets the push token of this session's device and the categories that it
        receives.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushRegistration"
      responses:
        "204":
          description: The registration is saved. It ends with the session.
        default:
          $ref: "#/components/responses/Failure"
  /club/capacity:
    get:
      operationId: getCapacity
      summary: Returns the club's render slots and how many are in use.
      responses:
        "200":
          description: The capacity.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Capacity"
        default:
          $ref: "#/components/responses/Failure"
  /render-jobs:
    get:
      operationId: listRenderJobs
      summary: Lists the club's render jobs, newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of jobs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RenderJobList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createRenderJob
      summary: Queues a composite of two clips with their current annotations.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RenderJobInput"
      responses:
        "201":
          description: The job, which is running if a slot was free and both clips are
            transcoded.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RenderJob"
        default:
          $ref: "#/components/responses/Failure"
  /render-jobs/{id}:
    get:
      operationId: getRenderJob
      summary: Returns one render job.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RenderJob"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteRenderJob
      summary: Cancels a queued job or dismisses a finished one. A running job gets 409.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The job is removed.
        default:
          $ref: "#/components/responses/Failure"
  /render-jobs/{id}/retry:
    post:
      operationId: retryRenderJob
      summary: Puts a failed job at the end of the queue.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RenderJob"
        default:
          $ref: "#/components/responses/Failure"
  /roster-imports/preview:
    post:
      operationId: previewRosterImport
      summary: Reports what importing a CSV or .xlsx roster would do. Stores nothing.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/RosterImportForm"
      responses:
        "200":
          description: Every non-empty row of the file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterPreview"
        default:
          $ref: "#/components/responses/Failure"
  /roster-imports:
    post:
      operationId: applyRosterImport
      summary: Applies, in one transaction, the rows that the preview reports as new
        or updated.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/RosterImportForm"
      responses:
        "200":
          description: What was stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterImportResult"
        default:
          $ref: "#/components/responses/Failure"
  /signup-slots:
    get:
      operationId: listUpcomingSignupSlots
      summary: Lists the slots of every event that has not ended, or ended within the
        last day.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of slots.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignupSlotPage"
        default:
          $ref: "#/components/responses/Failure"
  /events/{id}/signup-slots:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: listEventSignupSlots
      summary: Lists an event's slots in their order.
      responses:
        "200":
          description: The slots, in one page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignupSlotPage"
        default:
          $ref: "#/components/responses/Failure"
    patch:
      operationId: editEventSignupSlots
      summary: Adds, renames and removes slots. Staff only.
      description: Slots that the request does not name stay, a renamed slot keeps its
        claim, and a repeated request changes nothing. An event has at most 50
        slots.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignupSlotEdits"
      responses:
        "200":
          description: The event's slots, in one page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignupSlotPage"
        default:
          $ref: "#/components/responses/Failure"
  /signup-slots/{id}/claims/{userId}:
    parameters:
      - $ref: "#/components/parameters/PathId"
      - name: userId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    put:
      operationId: claimSignupSlot
      summary: Claims an open slot for the viewer or a linked child.
      description: Answers 409 slot_taken if another member holds the slot, and 409
        signup_closed if the event has ended or is cancelled or deleted.
      responses:
        "200":
          description: The slot.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignupSlot"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: releaseSignupSlot
      summary: Releases the slot if userId holds it. Staff may release any member's
        claim.
      responses:
        "200":
          description: The slot.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignupSlot"
        default:
          $ref: "#/components/responses/Failure"
  /sync:
    post:
      operationId: pushChanges
      summary: Applies a batch of offline changes. Each change gets its own status.
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SyncBatch"
      responses:
        "200":
          description: One result per change, in the order of the batch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncPushResponse"
        default:
          $ref: "#/components/responses/Failure"
  /sync/changes:
    get:
      operationId: pullChanges
      summary: Returns the rows and tombstones after a cursor, filtered for the viewer.
      parameters:
        - name: cursor
          in: query
          description: The cursor of the previous response. Omitted for the first pull.
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: At most 5,000 rows and tombstones.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncPullResponse"
        default:
          $ref: "#/components/responses/Failure"
  /posts:
    get:
      operationId: listPosts
      summary: Lists the club's posts, newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of posts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostPage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createPost
      summary: Publishes a post, and pushes it if it is an announcement. Staff only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostInput"
      responses:
        "201":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getPost
      summary: Returns one post.
      responses:
        "200":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deletePost
      summary: Removes a post with its files, reactions and replies. Staff or its
        author.
      responses:
        "204":
          description: The post is removed.
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}/reactions/{emoji}:
    parameters:
      - $ref: "#/components/parameters/PathId"
      - name: emoji
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/ReactionEmoji"
    put:
      operationId: addReaction
      summary: Adds a reaction of the viewer.
      responses:
        "204":
          description: The reaction exists.
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteReaction
      summary: Removes a reaction of the viewer.
      responses:
        "204":
          description: The reaction does not exist.
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}/replies:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: listReplies
      summary: Lists the replies to a post, newest first.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of replies.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReplyPage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createReply
      summary: Replies to a post.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyInput"
      responses:
        "201":
          description: The reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/Failure"
  /replies/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    delete:
      operationId: deleteReply
      summary: Removes a reply, which also settles its reports. Staff or its author.
      responses:
        "204":
          description: The reply is removed.
        default:
          $ref: "#/components/responses/Failure"
  /replies/{id}/reports:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: reportReply
      summary: Reports a reply to staff.
      responses:
        "204":
          description: The viewer's report is open.
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: dismissReplyReports
      summary: Settles the reports of a reply and keeps the reply. Staff only.
      responses:
        "204":
          description: The reply has no open report.
        default:
          $ref: "#/components/responses/Failure"
  /reported-replies:
    get:
      operationId: listReportedReplies
      summary: Lists the replies with an open report, newest first. Staff only.
      parameters:
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page of reported replies.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportedReplyPage"
        default:
          $ref: "#/components/responses/Failure"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    PageCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 200
    LockerAthleteId:
      name: athleteId
      in: path
      required: true
      schema:
        type: string
        format: uuid
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorBody"
  schemas:
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A snake_case code that clients translate.
        message:
          type: string
          description: Technical English; not for display.
        fields:
          type: object
          description: A snake_case code for each invalid field, by field name.
          additionalProperties:
            type: string
    Role:
      type: string
      enum:
        - admin
        - coach
        - athlete
        - guardian
    Locale:
      type: string
      enum:
        - en
        - es
    TrainingGroup:
      type: string
      enum:
        - sprints
        - hurdles
        - distance
        - jumps
        - throws
        - relays
    FramePoint:
      type: object
      description: Fractions of the upright frame's width and height, from its top
        left corner.
      required:
        - x
        - y
      properties:
        x:
          type: number
          format: double
          minimum: 0
          maximum: 1
        y:
          type: number
          format: double
          minimum: 0
          maximum: 1
    AnnotationShape:
      type: string
      enum:
        - line
        - arrow
        - circle
        - text
    Annotation:
      type: object
      description: A drawing that is visible for one second from atMs.
      required:
        - id
        - atMs
        - shape
        - points
        - color
      properties:
        id:
          type: string
          format: uuid
        atMs:
          type: integer
          minimum: 0
          maximum: 601000
        shape:
          $ref: "#/components/schemas/AnnotationShape"
        points:
          type: array
          description: The start and the end of a line or an arrow, the center and one
            point of a circle, or the center of a text.
          minItems: 1
          maxItems: 2
          items:
            $ref: "#/components/schemas/FramePoint"
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        text:
          type: string
          maxLength: 40
          description: Present for the text shape only.
    LoginInput:
      type: object
      required:
        - clubCode
        - email
        - password
      properties:
        clubCode:
          type: string
          maxLength: 100
        email:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 1000
        locale:
          $ref: "#/components/schemas/Locale"
    ActivationInput:
      type: object
      required:
        - clubCode
        - email
        - code
        - password
      properties:
        clubCode:
          type: string
          maxLength: 100
        email:
          type: string
          maxLength: 254
        code:
          type: string
          maxLength: 100
        password:
          $ref: "#/components/schemas/NewPassword"
        locale:
          $ref: "#/components/schemas/Locale"
    PasswordResetInput:
      type: object
      required:
        - clubCode
        - email
      properties:
        clubCode:
          type: string
          maxLength: 100
        email:
          type: string
          maxLength: 254
    PasswordChangeInput:
      type: object
      required:
        - currentPassword
        - password
      properties:
        currentPassword:
          type: string
          maxLength: 1000
        password:
          $ref: "#/components/schemas/NewPassword"
    NewPassword:
      type: string
      minLength: 8
      maxLength: 72
      description: At most 72 bytes in UTF-8.
    LocaleInput:
      type: object
      required:
        - locale
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
    SessionList:
      type: object
      required:
        - sessions
      properties:
        sessions:
          type: array
          items:
            $ref: "#/components/schemas/Session"
    Session:
      type: object
      required:
        - token
        - user
        - club
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/Member"
        club:
          $ref: "#/components/schemas/Club"
    ActivationCode:
      type: object
      required:
        - code
        - expiresAt
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
    InvitationInput:
      type: object
      properties:
        memberIds:
          type: array
          description: Omit to invite every member whom the viewer may invite.
          maxItems: 20000
          uniqueItems: true
          items:
            type: string
            format: uuid
    InvitationResult:
      type: object
      required:
        - invitedCount
      properties:
        invitedCount:
          type: integer
    ChildRecordKind:
      type: string
      enum:
        - marks
        - attendance
        - clips
        - votes
        - replies
        - laps
        - messages
        - clipShares
        - reactions
        - readReceipts
        - signups
        - reports
        - devices
    ChildRecord:
      type: object
      required:
        - title
        - detail
      properties:
        occurredAt:
          type: string
          format: date-time
        title:
          type: string
          description: The text of the event, clip, message or post.
        detail:
          type: string
          description: "By kind: the attendance status, the chosen option, the reply, the
            sender, the reaction, the slot, or the platform that receives
            pushes."
        disciplineId:
          type: string
          format: uuid
        value:
          type: number
          format: double
          description: A mark, or a lap in seconds.
        wind:
          type: number
          format: double
        isHandTimed:
          type: boolean
        isImperial:
          type: boolean
        clipId:
          type: string
          format: uuid
    ChildRecordGroup:
      type: object
      required:
        - kind
        - records
      properties:
        kind:
          $ref: "#/components/schemas/ChildRecordKind"
        records:
          type: array
          items:
            $ref: "#/components/schemas/ChildRecord"
    ChildData:
      type: object
      required:
        - profile
        - guardianNames
        - groups
        - clips
      properties:
        profile:
          $ref: "#/components/schemas/Member"
        guardianNames:
          type: array
          items:
            type: string
        groups:
          type: array
          items:
            $ref: "#/components/schemas/ChildRecordGroup"
        clips:
          type: array
          description: The clips of the records, except unshared composites that show
            another athlete.
          items:
            $ref: "#/components/schemas/Clip"
    DeletionInput:
      type: object
      required:
        - confirmationName
      properties:
        confirmationName:
          type: string
          maxLength: 1000
          description: The child's name. Case and accents are ignored.
    DeletedRecordCount:
      type: object
      required:
        - kind
        - count
      properties:
        kind:
          $ref: "#/components/schemas/ChildRecordKind"
        count:
          type: integer
    DeletionReceipt:
      type: object
      required:
        - id
        - number
        - requesterId
        - counts
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          example: 4F2A-91C7
        requesterId:
          type: string
          format: uuid
        counts:
          type: array
          items:
            $ref: "#/components/schemas/DeletedRecordCount"
        createdAt:
          type: string
          format: date-time
    DeletionReceiptList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DeletionReceipt"
        nextCursor:
          type: string
          nullable: true
    Clip:
      type: object
      description: For an athlete or a guardian, sharedWith and watchedBy name only
        their family.
      required:
        - id
        - ownerId
        - title
        - media
        - isComposite
        - sourceDates
        - annotations
        - sharedWith
        - watchedBy
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        athleteId:
          type: string
          format: uuid
        title:
          type: string
        media:
          $ref: "#/components/schemas/Media"
        isComposite:
          type: boolean
        sourceDates:
          type: array
          description: For a composite, the createdAt of the two clips that it was made
            from.
          items:
            type: string
            format: date-time
        annotations:
          type: array
          items:
            $ref: "#/components/schemas/Annotation"
        sharedWith:
          type: array
          items:
            type: string
            format: uuid
        watchedBy:
          type: array
          items:
            type: string
            format: uuid
        createdAt:
          type: string
          format: date-time
    ClipTitle:
      type: string
      minLength: 1
      maxLength: 80
    ClipDetails:
      type: object
      required:
        - title
      properties:
        title:
          $ref: "#/components/schemas/ClipTitle"
        athleteId:
          type: string
          format: uuid
    ClipInput:
      type: object
      required:
        - id
        - storageKey
        - title
      properties:
        id:
          type: string
          format: uuid
        storageKey:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/ClipTitle"
        athleteId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          description: When the clip was added on the phone. A later time than now is
            replaced by now.
    SharedClip:
      type: object
      required:
        - clip
        - athleteId
        - sharedAt
        - isRead
        - isSharedWithOthers
      properties:
        clip:
          $ref: "#/components/schemas/Clip"
        athleteId:
          type: string
          format: uuid
        sharedAt:
          type: string
          format: date-time
        isRead:
          type: boolean
        isSharedWithOthers:
          type: boolean
    ClipList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Clip"
        nextCursor:
          type: string
          nullable: true
    SharedClipList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SharedClip"
        nextCursor:
          type: string
          nullable: true
    Club:
      type: object
      required:
        - id
        - name
        - code
        - timeZone
        - renderSlots
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        code:
          type: string
        timeZone:
          type: string
          description: An IANA time zone name.
        renderSlots:
          type: integer
    Season:
      type: object
      description: Both dates are inclusive, in the club's time zone.
      required:
        - id
        - name
        - startsOn
        - endsOn
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
    VisibilityResource:
      type: string
      enum:
        - marks
        - attendance
        - clips
        - leaderboards
    VisibilityRule:
      type: object
      required:
        - resource
        - roles
      properties:
        resource:
          $ref: "#/components/schemas/VisibilityResource"
        roles:
          type: array
          items:
            $ref: "#/components/schemas/Role"
    ClubInput:
      type: object
      required:
        - name
        - timeZone
      properties:
        name:
          type: string
          maxLength: 200
        timeZone:
          type: string
          maxLength: 64
    SeasonInput:
      type: object
      required:
        - name
        - startsOn
        - endsOn
      properties:
        name:
          type: string
          maxLength: 40
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
    SeasonPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Season"
        nextCursor:
          type: string
          nullable: true
    VisibilityInput:
      type: object
      required:
        - resource
        - role
        - isVisible
      properties:
        resource:
          $ref: "#/components/schemas/VisibilityResource"
        role:
          $ref: "#/components/schemas/Role"
        isVisible:
          type: boolean
    VisibilityRulePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/VisibilityRule"
        nextCursor:
          type: string
          nullable: true
    EventKind:
      type: string
      enum:
        - practice
        - meet
    Event:
      type: object
      description: A meet or a practice.
      required:
        - id
        - kind
        - title
        - startsAt
        - endsAt
        - location
        - isCancelled
        - isHidden
        - changedAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/EventKind"
        title:
          type: string
          maxLength: 200
          description: Empty for an unscheduled practice; clients then show the kind.
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
        milesFromHome:
          type: number
          format: double
          minimum: 0
          maximum: 25000
        seriesId:
          type: string
          format: uuid
          description: Shared by the occurrences of a weekly repeat.
        isCancelled:
          type: boolean
        isHidden:
          type: boolean
          description: Set by a delete. Records for the event stay valid.
        changedAt:
          type: string
          format: date-time
    EventInput:
      type: object
      required:
        - kind
        - startsAt
        - endsAt
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated POST harmless.
        kind:
          $ref: "#/components/schemas/EventKind"
        title:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        milesFromHome:
          type: number
          format: double
          minimum: 0
          maximum: 25000
          nullable: true
        seriesId:
          type: string
          format: uuid
        isCancelled:
          type: boolean
          x-go-type-skip-optional-pointer: true
        isHidden:
          type: boolean
          x-go-type-skip-optional-pointer: true
    EventList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Event"
        nextCursor:
          type: string
          nullable: true
    LeaderboardKind:
      type: string
      enum:
        - attendance
        - miles
        - improvement
    LeaderboardEntry:
      type: object
      required:
        - athleteId
        - name
        - rank
        - value
        - sourceCount
      properties:
        athleteId:
          type: string
          format: uuid
        name:
          type: string
        group:
          $ref: "#/components/schemas/TrainingGroup"
        rank:
          type: integer
          description: Equal values share a rank.
        value:
          type: number
          format: double
          description: Practices attended, miles travelled, or mean improvement in percent.
        sourceCount:
          type: integer
          description: The number of practices, meets or disciplines that value is
            computed from.
    Leaderboard:
      type: object
      required:
        - seasonId
        - rankedCount
        - topEntries
        - familyEntries
      properties:
        seasonId:
          type: string
          format: uuid
        rankedCount:
          type: integer
        topEntries:
          type: array
          description: The first 20 entries, by rank and then by name.
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
        familyEntries:
          type: array
          description: The entries of the viewer and the viewer's children, at any rank.
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
    VoteInput:
      type: object
      required:
        - optionIndex
      properties:
        optionIndex:
          type: integer
          minimum: 0
    Locker:
      type: object
      required:
        - athleteId
        - unreadCount
      properties:
        athleteId:
          type: string
          format: uuid
        unreadCount:
          type: integer
    LockerList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Locker"
        nextCursor:
          type: string
          nullable: true
    LockerMessage:
      type: object
      required:
        - message
        - recipient
      properties:
        message:
          $ref: "#/components/schemas/Message"
        recipient:
          $ref: "#/components/schemas/MessageRecipient"
        isPinned:
          type: boolean
          description: In a list, true for an open poll that is unanswered or was answered
            in the last day.
    LockerPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LockerMessage"
        nextCursor:
          type: string
          nullable: true
    MarkImportForm:
      type: object
      required:
        - file
      properties:
        file:
          type: array
          description: At most 500 files, with 5 MB and 20,000 results in total.
          items:
            type: string
            format: binary
        choices:
          $ref: "#/components/schemas/MarkImportChoices"
    MarkImportChoices:
      type: object
      description: What the importer decided in the preview, sent as JSON.
      properties:
        defaultEventId:
          type: string
          format: uuid
          description: The event of the results without a date.
        teams:
          type: array
          description: The club's names in the files. Omit to detect them.
          items:
            type: string
        dateOrder:
          $ref: "#/components/schemas/DateOrder"
        answers:
          type: object
          description: By the key of a ResultQuestion.
          additionalProperties:
            $ref: "#/components/schemas/ResultAnswer"
        meets:
          type: object
          description: By the key of a ResultMeet.
          additionalProperties:
            $ref: "#/components/schemas/ResultMeetChoice"
        corrections:
          type: array
          items:
            $ref: "#/components/schemas/ResultCorrection"
    DateOrder:
      type: string
      enum:
        - monthFirst
        - dayFirst
    ResultAnswer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The athlete or the discipline. Omit to skip the question's rows.
    ResultMeetChoice:
      type: object
      description: Either eventId, or the title and the date of a new meet.
      properties:
        eventId:
          type: string
          format: uuid
        title:
          type: string
          x-go-type-skip-optional-pointer: true
        date:
          type: string
          format: date
    ResultCorrection:
      type: object
      description: An omitted field keeps the value in the file.
      required:
        - fileIndex
        - rowNumber
      properties:
        fileIndex:
          type: integer
        rowNumber:
          type: integer
        isSkipped:
          type: boolean
          x-go-type-skip-optional-pointer: true
        isConfirmed:
          type: boolean
          description: Accepts a value outside the discipline's plausible range.
          x-go-type-skip-optional-pointer: true
        athleteId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        mark:
          type: string
        wind:
          type: string
        date:
          type: string
    MarkImportPreview:
      type: object
      required:
        - rows
        - formats
        - teams
        - meets
        - questions
        - totals
      properties:
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ResultRow"
        formats:
          type: array
          description: One for each file.
          items:
            $ref: "#/components/schemas/ResultFormat"
        teams:
          type: array
          items:
            $ref: "#/components/schemas/ResultTeam"
        meets:
          type: array
          items:
            $ref: "#/components/schemas/ResultMeet"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/ResultQuestion"
        ambiguousDate:
          $ref: "#/components/schemas/AmbiguousDate"
        totals:
          $ref: "#/components/schemas/MarkImportTotals"
        unreadSheetNames:
          type: array
          items:
            type: string
    ResultFormat:
      type: string
      enum:
        - finishlynx_lif
        - hytek_report
        - hytek_delimited
        - spreadsheet
    ResultTeam:
      type: object
      required:
        - name
        - isOwn
        - rowCount
      properties:
        name:
          type: string
        isOwn:
          type: boolean
        rowCount:
          type: integer
    ResultMeet:
      type: object
      description: The results that share a date and a meet name, and the event that
        they go to.
      required:
        - key
        - title
        - kind
        - state
        - readyCount
      properties:
        key:
          type: string
        title:
          type: string
        date:
          type: string
          format: date
        kind:
          $ref: "#/components/schemas/EventKind"
        state:
          type: string
          enum:
            - existing
            - new
            - unresolved
        eventId:
          type: string
          format: uuid
          description: Set in the state existing.
        readyCount:
          type: integer
    ResultQuestion:
      type: object
      description: A name without exactly one match. It stays listed after it is answered.
      required:
        - key
        - subject
        - text
        - candidateIds
        - rowCount
      properties:
        key:
          type: string
        subject:
          type: string
          enum:
            - athlete
            - discipline
        text:
          type: string
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
        rowCount:
          type: integer
        answer:
          $ref: "#/components/schemas/ResultAnswer"
    AmbiguousDate:
      type: object
      description: The first date whose reading depends on dateOrder.
      required:
        - text
        - monthFirst
        - dayFirst
      properties:
        text:
          type: string
        monthFirst:
          type: string
          format: date
        dayFirst:
          type: string
          format: date
    ResultRow:
      type: object
      required:
        - fileIndex
        - rowNumber
        - athleteName
        - disciplineName
        - value
        - wind
        - errors
        - status
        - cells
      properties:
        fileIndex:
          type: integer
        rowNumber:
          type: integer
        athleteName:
          type: string
          nullable: true
          description: As in the file.
        disciplineName:
          type: string
          description: As in the file.
        team:
          type: string
          x-go-type-skip-optional-pointer: true
        finishPosition:
          type: integer
        relayLegs:
          type: array
          items:
            type: string
        value:
          type: number
          format: double
          nullable: true
        wind:
          type: number
          format: double
          nullable: true
        isHandTimed:
          type: boolean
          x-go-type-skip-optional-pointer: true
        isImperial:
          type: boolean
          x-go-type-skip-optional-pointer: true
        date:
          type: string
          format: date
        athleteId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        isPR:
          type: boolean
          description: The mark will be the athlete's best in the discipline.
          x-go-name: IsPR
          x-go-type-skip-optional-pointer: true
        isFirstMark:
          type: boolean
          description: isPR, and the athlete has no other mark in the discipline.
          x-go-type-skip-optional-pointer: true
        errors:
          type: array
          items:
            $ref: "#/components/schemas/ResultRowError"
        status:
          $ref: "#/components/schemas/ResultRowStatus"
        cells:
          $ref: "#/components/schemas/ResultCells"
    ResultCells:
      type: object
      description: The text of a row after its correction, valid or not.
      required:
        - mark
        - wind
        - date
      properties:
        mark:
          type: string
        wind:
          type: string
        date:
          type: string
    ResultRowStatus:
      type: string
      description: Only a ready row is stored.
      enum:
        - ready
        - unanswered
        - unconfirmed
        - invalid
        - recorded
        - setAside
        - skipped
    ResultRowError:
      type: string
      enum:
        - relay_result
        - other_team
        - non_numeric_result
        - duplicate_result
        - extra_cells
        - missing_athlete
        - missing_discipline
        - empty_input
        - unit_mismatch
        - invalid_format
        - out_of_range
        - ambiguous_format
        - invalid_wind
        - invalid_date
        - future_date
        - ambiguous_date
        - meet_name_too_long
        - unknown_athlete
        - ambiguous_athlete
        - unknown_discipline
        - ambiguous_discipline
    MarkImportTotals:
      type: object
      required:
        - markCount
        - personalRecordCount
        - newEventCount
        - attendanceCount
      properties:
        markCount:
          type: integer
        personalRecordCount:
          type: integer
          description: First marks are not counted.
        newEventCount:
          type: integer
        attendanceCount:
          type: integer
    MarkUnit:
      type: string
      enum:
        - seconds
        - meters
    Discipline:
      type: object
      required:
        - id
        - key
        - name
        - nameEs
        - unit
        - lowerIsBetter
        - group
        - hasWind
        - sortOrder
      properties:
        id:
          type: string
          format: uuid
        key:
          type: string
          example: 100m
        name:
          type: string
        nameEs:
          type: string
        unit:
          $ref: "#/components/schemas/MarkUnit"
        lowerIsBetter:
          type: boolean
        group:
          $ref: "#/components/schemas/TrainingGroup"
        hasWind:
          type: boolean
        distanceMeters:
          type: number
          format: double
          description: The length of a race.
        plausibleMin:
          type: number
          format: double
          description: A lower value needs confirmation.
        plausibleMax:
          type: number
          format: double
          description: A higher value needs confirmation.
        sortOrder:
          type: integer
    Mark:
      type: object
      required:
        - id
        - athleteId
        - disciplineId
        - eventId
        - value
        - isHandTimed
        - isImperial
        - isPR
        - createdAt
        - changedAt
      properties:
        id:
          type: string
          format: uuid
        athleteId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        value:
          type: number
          format: double
          description: In the unit of the discipline.
        wind:
          type: number
          format: double
          minimum: -20
          maximum: 20
        isHandTimed:
          type: boolean
        isImperial:
          type: boolean
          description: The value was entered in feet and inches.
        isPR:
          type: boolean
          x-go-name: IsPR
          description: Computed by the server.
        createdAt:
          type: string
          format: date-time
        changedAt:
          type: string
          format: date-time
    DisciplineInput:
      type: object
      required:
        - name
        - unit
      properties:
        name:
          type: string
          maxLength: 80
        nameEs:
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
          description: Defaults to name.
        unit:
          $ref: "#/components/schemas/MarkUnit"
        lowerIsBetter:
          type: boolean
          description: Defaults to true for seconds.
        group:
          $ref: "#/components/schemas/TrainingGroup"
        hasWind:
          type: boolean
          x-go-type-skip-optional-pointer: true
        distanceMeters:
          type: number
          format: double
          minimum: 1
          maximum: 100000
    DisciplineList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Discipline"
        nextCursor:
          type: string
          nullable: true
    MarkInput:
      type: object
      required:
        - athleteId
        - disciplineId
        - eventId
        - value
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated POST harmless.
        athleteId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        value:
          type: number
          format: double
          description: Above 0, and below 36000 seconds or 120 meters.
        wind:
          type: number
          format: double
          nullable: true
          description: From -20 to 20. Rounded up to 0.1.
        isHandTimed:
          type: boolean
          x-go-type-skip-optional-pointer: true
        isImperial:
          type: boolean
          x-go-type-skip-optional-pointer: true
        createdAt:
          type: string
          format: date-time
    MarkList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Mark"
        nextCursor:
          type: string
          nullable: true
    MediaKind:
      type: string
      enum:
        - photo
        - video
    MediaState:
      type: string
      description: Only a ready file can be fetched. A failed one is a video that does
        not decode.
      enum:
        - processing
        - ready
        - failed
    MediaVariant:
      type: string
      description: full, the default, is the large photo or the playback rendition.
        preview is the feed-size photo or the poster. strip is ten frames of a
        video side by side.
      enum:
        - full
        - preview
        - strip
    Media:
      type: object
      description: Describes the full variant. The duration and frame values of a
        photo are 0.
      required:
        - storageKey
        - kind
        - state
        - width
        - height
        - durationMs
        - frameRate
        - frameCount
      properties:
        storageKey:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MediaKind"
        state:
          $ref: "#/components/schemas/MediaState"
        width:
          type: integer
        height:
          type: integer
        durationMs:
          type: integer
        frameRate:
          type: integer
        frameCount:
          type: integer
    Member:
      type: object
      required:
        - id
        - role
        - name
        - locale
        - isActivated
        - isArchived
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
        name:
          type: string
        email:
          type: string
          description: Sent to staff and to the member only.
        locale:
          $ref: "#/components/schemas/Locale"
        group:
          $ref: "#/components/schemas/TrainingGroup"
        isActivated:
          type: boolean
        isArchived:
          type: boolean
    GuardianLink:
      type: object
      required:
        - id
        - guardianId
        - athleteId
      properties:
        id:
          type: string
          format: uuid
        guardianId:
          type: string
          format: uuid
        athleteId:
          type: string
          format: uuid
    MemberPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        nextCursor:
          type: string
          nullable: true
    MemberAccountInput:
      type: object
      required:
        - role
        - email
        - locale
      properties:
        role:
          $ref: "#/components/schemas/Role"
        email:
          type: string
          maxLength: 254
          description: Empty for an athlete without a login.
        locale:
          $ref: "#/components/schemas/Locale"
    MemberInput:
      type: object
      description: Without account, the role, email and locale stay as they are.
      required:
        - name
      properties:
        name:
          type: string
          maxLength: 200
        group:
          $ref: "#/components/schemas/TrainingGroup"
        account:
          $ref: "#/components/schemas/MemberAccountInput"
    NewMemberInput:
      type: object
      required:
        - id
        - name
        - account
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeated request returns the stored member.
        name:
          type: string
          maxLength: 200
        group:
          $ref: "#/components/schemas/TrainingGroup"
        account:
          $ref: "#/components/schemas/MemberAccountInput"
        guardian:
          $ref: "#/components/schemas/NewGuardianInput"
    NewGuardianInput:
      type: object
      description: Links a new athlete to the adult with this email, who is created if
        absent. Errors are reported at the fields guardianName and
        guardianEmail.
      required:
        - name
        - email
      properties:
        name:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
    MessageFilter:
      type: string
      enum:
        - all
        - club
        - direct
        - polls
    MessageInput:
      type: object
      required:
        - id
        - body
      properties:
        id:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
          nullable: true
          description: Null or absent for the whole club.
        body:
          type: string
          maxLength: 10000
        poll:
          $ref: "#/components/schemas/PollInput"
    PollInput:
      type: object
      required:
        - options
      properties:
        options:
          type: array
          minItems: 2
          maxItems: 6
          items:
            type: string
            maxLength: 100
        closesAt:
          type: string
          format: date-time
          nullable: true
    Message:
      type: object
      required:
        - id
        - authorId
        - body
        - createdAt
        - recipientCount
        - readCount
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
          description: Absent for the whole club.
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        recipientCount:
          type: integer
        readCount:
          type: integer
        lastReadAt:
          type: string
          format: date-time
        poll:
          $ref: "#/components/schemas/Poll"
    Poll:
      type: object
      required:
        - id
        - options
        - voteCounts
        - isClosed
      properties:
        id:
          type: string
          format: uuid
        options:
          type: array
          items:
            type: string
        voteCounts:
          type: array
          items:
            type: integer
          description: One count per option.
        closesAt:
          type: string
          format: date-time
        isClosed:
          type: boolean
          description: By the server's clock.
    MessagePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
          nullable: true
    MessageDetail:
      type: object
      required:
        - message
        - recipients
      properties:
        message:
          $ref: "#/components/schemas/Message"
        recipients:
          type: array
          items:
            $ref: "#/components/schemas/MessageRecipient"
        remindedAt:
          type: string
          format: date-time
    MessageRecipient:
      type: object
      description: One athlete's receipt and vote. readerId and voterId name who acted.
      required:
        - athleteId
      properties:
        athleteId:
          type: string
          format: uuid
        readAt:
          type: string
          format: date-time
        readerId:
          type: string
          format: uuid
        optionIndex:
          type: integer
        voterId:
          type: string
          format: uuid
    ReminderResult:
      type: object
      required:
        - remindedCount
      properties:
        remindedCount:
          type: integer
          description: The number of athletes.
    AttendanceStatus:
      type: string
      enum:
        - present
        - absent
        - late
    Attendance:
      type: object
      description: One row per event and athlete.
      required:
        - id
        - eventId
        - athleteId
        - status
        - isBulkFill
        - recordedAt
        - changedAt
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        athleteId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/AttendanceStatus"
        isBulkFill:
          type: boolean
          description: A bulk fill loses to any tapped status.
        recordedAt:
          type: string
          format: date-time
        changedAt:
          type: string
          format: date-time
    PracticeNote:
      type: object
      description: One row per event and author.
      required:
        - id
        - eventId
        - authorId
        - body
        - changedAt
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 10000
        changedAt:
          type: string
          format: date-time
    StopwatchMode:
      type: string
      enum:
        - reps
        - relay
    StopwatchState:
      type: string
      enum:
        - running
        - stopped
        - saved
    Lap:
      type: object
      required:
        - ms
      properties:
        ms:
          type: integer
          format: int64
          minimum: 0
          description: The time from the start of the rep, or the duration of the relay leg.
        athleteId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        rep:
          type: integer
          minimum: 1
        leg:
          type: integer
          minimum: 1
          maximum: 4
        markId:
          type: string
          format: uuid
          description: The mark that was saved from this lap.
    StopwatchSession:
      type: object
      required:
        - id
        - coachId
        - mode
        - startedAt
        - laps
        - state
        - changedAt
      properties:
        id:
          type: string
          format: uuid
        coachId:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        distanceMeters:
          type: integer
          minimum: 1
          maximum: 100000
        mode:
          $ref: "#/components/schemas/StopwatchMode"
        startedAt:
          type: integer
          format: int64
          description: Unix time in milliseconds.
        laps:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/Lap"
        state:
          $ref: "#/components/schemas/StopwatchState"
        changedAt:
          type: string
          format: date-time
    AttendanceInput:
      type: object
      required:
        - eventId
        - athleteId
        - status
      properties:
        id:
          type: string
          format: uuid
          description: Read only by a delete without eventId.
        eventId:
          type: string
          format: uuid
        athleteId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/AttendanceStatus"
        isBulkFill:
          type: boolean
          x-go-type-skip-optional-pointer: true
        recordedAt:
          type: string
          format: date-time
    AttendanceList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Attendance"
        nextCursor:
          type: string
          nullable: true
    PracticeNoteInput:
      type: object
      required:
        - eventId
        - body
      properties:
        id:
          type: string
          format: uuid
          description: Read only by a delete without eventId.
        eventId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          description: Must be the viewer.
        body:
          type: string
          maxLength: 10000
    PracticeNoteList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PracticeNote"
        nextCursor:
          type: string
          nullable: true
    StopwatchSessionInput:
      type: object
      description: The viewer who first stores a session becomes its coach.
      required:
        - mode
        - startedAt
        - laps
        - state
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated POST harmless.
        eventId:
          type: string
          format: uuid
        disciplineId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        distanceMeters:
          type: integer
          minimum: 1
          maximum: 100000
        mode:
          $ref: "#/components/schemas/StopwatchMode"
        startedAt:
          type: integer
          format: int64
          description: Unix time in milliseconds.
        laps:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/Lap"
        state:
          $ref: "#/components/schemas/StopwatchState"
    StopwatchSessionList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StopwatchSession"
        nextCursor:
          type: string
          nullable: true
    PushCategory:
      type: string
      enum:
        - announcements
        - results
        - messages
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushScreen:
      type: string
      enum:
        - message
        - post
        - clip
        - progress
        - event
    PushRegistration:
      type: object
      required:
        - token
        - platform
        - categories
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 4096
          description: The APNs or FCM token.
        platform:
          $ref: "#/components/schemas/PushPlatform"
        categories:
          type: array
          uniqueItems: true
          items:
            $ref: "#/components/schemas/PushCategory"
    PushData:
      type: object
      description: The data of a push, which names the screen that a tap opens.
      required:
        - clubId
        - screen
        - itemId
      properties:
        clubId:
          type: string
          format: uuid
        screen:
          $ref: "#/components/schemas/PushScreen"
        itemId:
          type: string
          format: uuid
          description: The message, post, clip or event; for progress, the discipline.
        athleteId:
          type: string
          format: uuid
    ClipAlignment:
      type: object
      description: The zoom around center applies first, then the rotation, then the mirror.
      required:
        - isMirrored
        - quarterTurns
        - zoom
        - center
      properties:
        isMirrored:
          type: boolean
        quarterTurns:
          type: integer
          minimum: 0
          maximum: 3
          description: Clockwise.
        zoom:
          type: number
          format: double
          minimum: 1
          maximum: 4
        center:
          $ref: "#/components/schemas/FramePoint"
    CompositeLayout:
      type: string
      enum:
        - sideBySide
        - stacked
    Capacity:
      type: object
      required:
        - renderSlots
        - runningCount
        - queuedCount
      properties:
        renderSlots:
          type: integer
        runningCount:
          type: integer
        queuedCount:
          type: integer
    RenderState:
      type: string
      enum:
        - queued
        - running
        - done
        - failed
    RenderFailure:
      type: string
      enum:
        - clip_unreadable
        - interrupted
        - athlete_deleted
    RenderJobInput:
      type: object
      required:
        - clipA
        - clipB
        - offsetMs
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated request return the first job.
        clipA:
          type: string
          format: uuid
        clipB:
          type: string
          format: uuid
        offsetMs:
          type: integer
          minimum: -601000
          maximum: 601000
          description: A time in clip B minus the time in clip A that is shown with it.
        alignmentA:
          $ref: "#/components/schemas/ClipAlignment"
        alignmentB:
          $ref: "#/components/schemas/ClipAlignment"
        layout:
          $ref: "#/components/schemas/CompositeLayout"
    RenderJob:
      type: object
      required:
        - id
        - clipA
        - clipB
        - offsetMs
        - title
        - state
        - progress
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        clipA:
          type: string
          format: uuid
        clipB:
          type: string
          format: uuid
        offsetMs:
          type: integer
        title:
          type: string
          description: The title of the composite.
        athleteId:
          type: string
          format: uuid
          description: The athlete tag of the composite.
        state:
          $ref: "#/components/schemas/RenderState"
        progress:
          type: number
          format: double
          description: From 0 to 1.
        queuePosition:
          type: integer
          description: 1 for the first queued job.
        failureCode:
          $ref: "#/components/schemas/RenderFailure"
        outputClipId:
          type: string
          format: uuid
        outputDurationMs:
          type: integer
        createdAt:
          type: string
          format: date-time
    RenderJobList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RenderJob"
        nextCursor:
          type: string
          nullable: true
    RosterImportForm:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
          description: At most 5 MB and 20,000 rows.
        defaultRole:
          $ref: "#/components/schemas/Role"
        choices:
          $ref: "#/components/schemas/RosterChoices"
    RosterChoices:
      type: object
      description: What the importer decided in the preview, sent as JSON.
      properties:
        hasParentEmails:
          type: boolean
          description: The isParentEmail of each athlete row whose correction does not set
            it.
          x-go-type-skip-optional-pointer: true
        corrections:
          type: array
          description: Oldest first. The latest name given to a guardian's address wins.
          items:
            $ref: "#/components/schemas/RosterCorrection"
    RosterCorrection:
      type: object
      description: An omitted field keeps the value in the file.
      required:
        - rowNumber
      properties:
        rowNumber:
          type: integer
        isSkipped:
          type: boolean
          x-go-type-skip-optional-pointer: true
        name:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        guardianName:
          type: string
        guardianEmail:
          type: string
        isParentEmail:
          type: boolean
          description: The email belongs to a guardian, and the athlete gets no login.
        parentName:
          type: string
          description: The name of the guardian that isParentEmail makes.
    RosterPreview:
      type: object
      required:
        - rows
        - columns
        - newMemberCount
      properties:
        rows:
          type: array
          items:
            $ref: "#/components/schemas/RosterRow"
        columns:
          type: array
          items:
            $ref: "#/components/schemas/RosterColumn"
        newMemberCount:
          type: integer
          description: Includes guardians without a row.
        unreadSheetNames:
          type: array
          description: The workbook's further sheets with a roster, which are not imported.
          items:
            type: string
    RosterColumn:
      type: string
      enum:
        - name
        - email
        - role
        - group
        - language
        - guardianName
        - guardianEmail
    RosterRowStatus:
      type: string
      enum:
        - new
        - updated
        - unchanged
        - invalid
        - skipped
    RosterRow:
      type: object
      description: name, email and role are null when they are missing or invalid.
      required:
        - rowNumber
        - name
        - email
        - role
        - guardian
        - errors
        - status
        - isParentEmail
        - cells
      properties:
        rowNumber:
          type: integer
          description: The row that a spreadsheet shows.
        name:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        role:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Role"
        guardian:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/RosterGuardian"
        secondGuardian:
          $ref: "#/components/schemas/RosterGuardian"
        group:
          $ref: "#/components/schemas/TrainingGroup"
        errors:
          type: array
          items:
            $ref: "#/components/schemas/RosterRowError"
        notices:
          type: array
          items:
            $ref: "#/components/schemas/RosterRowNotice"
        status:
          $ref: "#/components/schemas/RosterRowStatus"
        isParentEmail:
          type: boolean
          description: guardian was made from the email cell.
        duplicateRowNumber:
          type: integer
          description: Another row with this email or name.
        matchedName:
          type: string
          description: The member with this email or name.
        cells:
          $ref: "#/components/schemas/RosterCells"
    RosterGuardian:
      type: object
      required:
        - name
        - email
      properties:
        name:
          type: string
        email:
          type: string
    RosterCells:
      type: object
      description: The text of a row after its correction, valid or not.
      required:
        - name
        - email
        - role
        - guardianName
        - guardianEmail
      properties:
        name:
          type: string
        email:
          type: string
        role:
          type: string
        guardianName:
          type: string
        guardianEmail:
          type: string
    RosterRowError:
      type: string
      description: A reason why a row is not imported.
      enum:
        - extra_cells
        - missing_name
        - name_is_heading
        - misencoded_name
        - name_too_long
        - missing_email
        - invalid_email
        - missing_role
        - unknown_role
        - ambiguous_role
        - duplicate_email
        - duplicate_name
        - ambiguous_name
        - email_taken
        - invalid_guardian_email
        - guardian_is_athlete
        - role_not_allowed
        - deleted_child
    RosterRowNotice:
      type: string
      description: A fact about a row that does not prevent its import.
      enum:
        - unknown_group
        - unknown_language
        - guardian_without_email
        - link_needs_admin
        - archived_member
        - same_name_as_member
        - adds_email
        - adds_group
        - adds_guardian
    RosterImportResult:
      type: object
      required:
        - addedCount
        - updatedCount
        - invitableMemberIds
      properties:
        addedCount:
          type: integer
        updatedCount:
          type: integer
        invitableMemberIds:
          type: array
          description: The members who got an email address from this import.
          items:
            type: string
            format: uuid
    SignupSlot:
      type: object
      required:
        - id
        - eventId
        - label
        - sortOrder
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        label:
          type: string
        sortOrder:
          type: integer
        userId:
          type: string
          format: uuid
          description: Absent while the slot is open.
    SignupSlotPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SignupSlot"
        nextCursor:
          type: string
          nullable: true
    SignupSlotInput:
      type: object
      required:
        - id
        - label
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client for a new slot.
        label:
          type: string
          maxLength: 100
    SignupSlotEdits:
      type: object
      required:
        - savedSlots
        - removedSlotIds
      properties:
        savedSlots:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/SignupSlotInput"
        removedSlotIds:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
    WritableTable:
      type: string
      enum:
        - events
        - attendance
        - marks
        - notes
        - stopwatchSessions
    ChangeOperation:
      type: string
      enum:
        - insert
        - update
        - delete
    SyncChange:
      type: object
      required:
        - clientId
        - table
        - op
        - payload
        - changedAt
      properties:
        clientId:
          type: string
          format: uuid
          description: New for each change.
        table:
          $ref: "#/components/schemas/WritableTable"
        op:
          $ref: "#/components/schemas/ChangeOperation"
        payload:
          type: object
          additionalProperties: true
          x-go-type: json.RawMessage
          description: The whole row, with its own id.
        changedAt:
          type: string
          format: date-time
    SyncResult:
      type: object
      required:
        - clientId
        - status
      properties:
        clientId:
          type: string
        status:
          type: integer
          description: An HTTP status. A replayed or superseded change gets 200.
        code:
          type: string
          description: The reason for a 4xx. Clients drop a change that gets
            athlete_deleted.
        message:
          type: string
          description: Technical English; not for display.
    SyncPushResponse:
      type: object
      required:
        - results
        - rows
        - tombstones
        - cursorBefore
        - cursorAfter
        - serverTime
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/SyncResult"
        rows:
          $ref: "#/components/schemas/SyncRows"
        tombstones:
          type: array
          items:
            $ref: "#/components/schemas/Tombstone"
        cursorBefore:
          type: string
          description: The pull cursor of a client that has every change before this batch.
        cursorAfter:
          type: string
          description: The cursor of a client at cursorBefore once it has stored this
            response.
        serverTime:
          type: string
          format: date-time
      description: rows and tombstones hold the stored state of every row that an
        accepted change named, and every other mark whose isPR changed.
    SyncPullResponse:
      type: object
      required:
        - cursor
        - hasMore
        - reset
        - rows
        - tombstones
        - serverTime
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: The client replaces its rows, starting with this page.
        rows:
          $ref: "#/components/schemas/SyncRows"
        tombstones:
          type: array
          items:
            $ref: "#/components/schemas/Tombstone"
        serverTime:
          type: string
          format: date-time
    SyncRows:
      type: object
      description: A table without changed rows is omitted.
      properties:
        club:
          $ref: "#/components/schemas/Club"
        seasons:
          type: array
          items:
            $ref: "#/components/schemas/Season"
        visibility:
          type: array
          items:
            $ref: "#/components/schemas/VisibilityRule"
        members:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        guardianLinks:
          type: array
          items:
            $ref: "#/components/schemas/GuardianLink"
        disciplines:
          type: array
          items:
            $ref: "#/components/schemas/Discipline"
        events:
          type: array
          items:
            $ref: "#/components/schemas/Event"
        attendance:
          type: array
          items:
            $ref: "#/components/schemas/Attendance"
        marks:
          type: array
          items:
            $ref: "#/components/schemas/Mark"
        notes:
          type: array
          items:
            $ref: "#/components/schemas/PracticeNote"
        stopwatchSessions:
          type: array
          items:
            $ref: "#/components/schemas/StopwatchSession"
    Tombstone:
      type: object
      description: A deleted row. Clients apply the tombstones of a response before
        its rows.
      required:
        - table
        - id
        - changedAt
      properties:
        table:
          type: string
          enum:
            - seasons
            - members
            - guardianLinks
            - attendance
            - marks
            - notes
            - stopwatchSessions
        id:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
          description: A change that restores the row must be later than this.
    SyncBatch:
      type: array
      maxItems: 1000
      x-go-type: "[]json.RawMessage"
      items:
        $ref: "#/components/schemas/SyncChange"
    ReactionEmoji:
      type: string
      enum:
        - flame
        - clap
        - heart
    TimelineAuthor:
      type: object
      required:
        - id
        - name
        - role
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        group:
          $ref: "#/components/schemas/TrainingGroup"
    PostInput:
      type: object
      description: A post needs a body or a file.
      required:
        - body
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with this id returns the stored post.
        body:
          type: string
          maxLength: 10000
        isAnnouncement:
          type: boolean
          x-go-type-skip-optional-pointer: true
        mediaKeys:
          type: array
          description: Storage keys of the author's unattached uploads, in display order.
          maxItems: 10
          items:
            type: string
            format: uuid
    Post:
      type: object
      required:
        - id
        - author
        - body
        - isAnnouncement
        - createdAt
        - media
        - reactions
        - replyCount
        - latestReplies
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/TimelineAuthor"
        body:
          type: string
        isAnnouncement:
          type: boolean
        createdAt:
          type: string
          format: date-time
        media:
          type: array
          items:
            $ref: "#/components/schemas/Media"
        reactions:
          type: array
          description: One entry per emoji that somebody has chosen.
          items:
            $ref: "#/components/schemas/ReactionSummary"
        replyCount:
          type: integer
        latestReplies:
          type: array
          description: The last two replies, oldest first.
          items:
            $ref: "#/components/schemas/Reply"
    PostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Post"
        nextCursor:
          type: string
          nullable: true
    ReactionSummary:
      type: object
      required:
        - emoji
        - count
        - hasViewerReacted
      properties:
        emoji:
          $ref: "#/components/schemas/ReactionEmoji"
        count:
          type: integer
        hasViewerReacted:
          type: boolean
    ReplyInput:
      type: object
      required:
        - body
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with this id returns the stored reply.
        body:
          type: string
          maxLength: 10000
    Reply:
      type: object
      required:
        - id
        - postId
        - author
        - body
        - createdAt
        - hasViewerReported
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/TimelineAuthor"
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        hasViewerReported:
          type: boolean
    ReplyPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reply"
        nextCursor:
          type: string
          nullable: true
    ReportedReply:
      type: object
      description: Names no reporter, because the reply's author may be staff.
      required:
        - reply
        - reportCount
      properties:
        reply:
          $ref: "#/components/schemas/Reply"
        reportCount:
          type: integer
    ReportedReplyPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ReportedReply"
        nextCursor:
          type: string
          nullable: true
