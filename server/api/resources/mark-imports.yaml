paths:
  /mark-imports/preview:
    post:
      operationId: previewMarkImport
      summary: Reports what importing result files would do. Stores nothing.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/MarkImportForm' } }
      responses:
        '200':
          description: Every result in the files, and the questions that they raise.
          content:
            application/json: { schema: { $ref: '#/components/schemas/MarkImportPreview' } }
        default: { $ref: '#/components/responses/Failure' }
  /mark-imports:
    post:
      operationId: applyMarkImport
      summary: Stores, in one transaction, the rows that the preview reports as ready.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/MarkImportForm' } }
      responses:
        '200':
          description: What was stored.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/MarkImportTotals' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MarkImportForm:
      type: object
      required: [file]
      properties:
        file:
          type: array
          description: 'At most 500 files, with 5 MB and 20,000 results in total.'
          items: { type: string, format: binary }
        choices: { $ref: '#/components/schemas/MarkImportChoices' }
    MarkImportChoices:
      type: object
      description: What the importer decided in the preview, sent as JSON.
      properties:
        defaultEventId:
          { type: string, format: uuid, description: The event of the results without a date. }
        teams:
          type: array
          description: The club's names in the files. Omit to detect them.
          items: { type: string }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        answers:
          type: object
          description: By the key of a ResultQuestion.
          additionalProperties: { $ref: '#/components/schemas/ResultAnswer' }
        meets:
          type: object
          description: By the key of a ResultMeet.
          additionalProperties: { $ref: '#/components/schemas/ResultMeetChoice' }
        corrections: { type: array, items: { $ref: '#/components/schemas/ResultCorrection' } }
    DateOrder: { type: string, enum: [monthFirst, dayFirst] }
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
        eventId: { type: string, format: uuid }
        title: { type: string, x-go-type-skip-optional-pointer: true }
        date: { type: string, format: date }
    ResultCorrection:
      type: object
      description: An omitted field keeps the value in the file.
      required: [fileIndex, rowNumber]
      properties:
        fileIndex: { type: integer }
        rowNumber: { type: integer }
        isSkipped: { type: boolean, x-go-type-skip-optional-pointer: true }
        isConfirmed:
          type: boolean
          description: Accepts a value outside the discipline's plausible range.
          x-go-type-skip-optional-pointer: true
        athleteId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        mark: { type: string }
        wind: { type: string }
        date: { type: string }
    MarkImportPreview:
      type: object
      required: [rows, formats, teams, meets, questions, totals]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ResultRow' } }
        formats:
          type: array
          description: One for each file.
          items: { $ref: '#/components/schemas/ResultFormat' }
        teams: { type: array, items: { $ref: '#/components/schemas/ResultTeam' } }
        meets: { type: array, items: { $ref: '#/components/schemas/ResultMeet' } }
        questions: { type: array, items: { $ref: '#/components/schemas/ResultQuestion' } }
        ambiguousDate: { $ref: '#/components/schemas/AmbiguousDate' }
        totals: { $ref: '#/components/schemas/MarkImportTotals' }
        unreadSheetNames: { type: array, items: { type: string } }
    ResultFormat:
      { type: string, enum: [finishlynx_lif, hytek_report, hytek_delimited, spreadsheet] }
    ResultTeam:
      type: object
      required: [name, isOwn, rowCount]
      properties:
        name: { type: string }
        isOwn: { type: boolean }
        rowCount: { type: integer }
    ResultMeet:
      type: object
      description: The results that share a date and a meet name, and the event that they go to.
      required: [key, title, kind, state, readyCount]
      properties:
        key: { type: string }
        title: { type: string }
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/EventKind' }
        state: { type: string, enum: [existing, new, unresolved] }
        eventId: { type: string, format: uuid, description: Set in the state existing. }
        readyCount: { type: integer }
    ResultQuestion:
      type: object
      description: A name without exactly one match. It stays listed after it is answered.
      required: [key, subject, text, candidateIds, rowCount]
      properties:
        key: { type: string }
        subject: { type: string, enum: [athlete, discipline] }
        text: { type: string }
        candidateIds: { type: array, items: { type: string, format: uuid } }
        rowCount: { type: integer }
        answer: { $ref: '#/components/schemas/ResultAnswer' }
    AmbiguousDate:
      type: object
      description: The first date whose reading depends on dateOrder.
      required: [text, monthFirst, dayFirst]
      properties:
        text: { type: string }
        monthFirst: { type: string, format: date }
        dayFirst: { type: string, format: date }
    ResultRow:
      type: object
      required:
        [fileIndex, rowNumber, athleteName, disciplineName, value, wind, errors, status, cells]
      properties:
        fileIndex: { type: integer }
        rowNumber: { type: integer }
        athleteName: { type: string, nullable: true, description: As in the file. }
        disciplineName: { type: string, description: As in the file. }
        team: { type: string, x-go-type-skip-optional-pointer: true }
        finishPosition: { type: integer }
        relayLegs: { type: array, items: { type: string } }
        value: { type: number, format: double, nullable: true }
        wind: { type: number, format: double, nullable: true }
        isHandTimed: { type: boolean, x-go-type-skip-optional-pointer: true }
        isImperial: { type: boolean, x-go-type-skip-optional-pointer: true }
        date: { type: string, format: date }
        athleteId: { type: string, format: uuid }
        disciplineId: { type: string, format: uuid }
        isPR:
          type: boolean
          description: The mark will be the athlete's best in the discipline.
          x-go-name: IsPR
          x-go-type-skip-optional-pointer: true
        isFirstMark:
          type: boolean
          description: isPR, and the athlete has no other mark in the discipline.
          x-go-type-skip-optional-pointer: true
        errors: { type: array, items: { $ref: '#/components/schemas/ResultRowError' } }
        status: { $ref: '#/components/schemas/ResultRowStatus' }
        cells: { $ref: '#/components/schemas/ResultCells' }
    ResultCells:
      type: object
      description: The text of a row after its correction, valid or not.
      required: [mark, wind, date]
      properties:
        mark: { type: string }
        wind: { type: string }
        date: { type: string }
    ResultRowStatus:
      type: string
      description: Only a ready row is stored.
      enum: [ready, unanswered, unconfirmed, invalid, recorded, setAside, skipped]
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
      required: [markCount, personalRecordCount, newEventCount, attendanceCount]
      properties:
        markCount: { type: integer }
        personalRecordCount: { type: integer, description: First marks are not counted. }
        newEventCount: { type: integer }
        attendanceCount: { type: integer }
