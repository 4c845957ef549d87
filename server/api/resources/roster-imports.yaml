paths:
  /roster-imports/preview:
    post:
      operationId: previewRosterImport
      summary: Reports what importing a CSV or .xlsx roster would do. Stores nothing.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/RosterImportForm' } }
      responses:
        '200':
          description: Every non-empty row of the file.
          content: { application/json: { schema: { $ref: '#/components/schemas/RosterPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /roster-imports:
    post:
      operationId: applyRosterImport
      summary: Applies, in one transaction, the rows that the preview reports as new or updated.
      x-max-body-bytes: 6291456
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/RosterImportForm' } }
      responses:
        '200':
          description: What was stored.
          content:
            application/json: { schema: { $ref: '#/components/schemas/RosterImportResult' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    RosterImportForm:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'At most 5 MB and 20,000 rows.' }
        defaultRole: { $ref: '#/components/schemas/Role' }
        choices: { $ref: '#/components/schemas/RosterChoices' }
    RosterChoices:
      type: object
      description: What the importer decided in the preview, sent as JSON.
      properties:
        hasParentEmails:
          type: boolean
          description: The isParentEmail of each athlete row whose correction does not set it.
          x-go-type-skip-optional-pointer: true
        corrections:
          type: array
          description: Oldest first. The latest name given to a guardian's address wins.
          items: { $ref: '#/components/schemas/RosterCorrection' }
    RosterCorrection:
      type: object
      description: An omitted field keeps the value in the file.
      required: [rowNumber]
      properties:
        rowNumber: { type: integer }
        isSkipped: { type: boolean, x-go-type-skip-optional-pointer: true }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        guardianName: { type: string }
        guardianEmail: { type: string }
        isParentEmail:
          type: boolean
          description: The email belongs to a guardian, and the athlete gets no login.
        parentName:
          { type: string, description: The name of the guardian that isParentEmail makes. }
    RosterPreview:
      type: object
      required: [rows, columns, newMemberCount]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/RosterRow' } }
        columns: { type: array, items: { $ref: '#/components/schemas/RosterColumn' } }
        newMemberCount: { type: integer, description: Includes guardians without a row. }
        unreadSheetNames:
          type: array
          description: The workbook's further sheets with a roster, which are not imported.
          items: { type: string }
    RosterColumn:
      type: string
      enum: [name, email, role, group, language, guardianName, guardianEmail]
    RosterRowStatus: { type: string, enum: [new, updated, unchanged, invalid, skipped] }
    RosterRow:
      type: object
      description: name, email and role are null when they are missing or invalid.
      required: [rowNumber, name, email, role, guardian, errors, status, isParentEmail, cells]
      properties:
        rowNumber: { type: integer, description: The row that a spreadsheet shows. }
        name: { type: string, nullable: true }
        email: { type: string, nullable: true }
        role: { nullable: true, allOf: [{ $ref: '#/components/schemas/Role' }] }
        guardian: { nullable: true, allOf: [{ $ref: '#/components/schemas/RosterGuardian' }] }
        secondGuardian: { $ref: '#/components/schemas/RosterGuardian' }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        errors: { type: array, items: { $ref: '#/components/schemas/RosterRowError' } }
        notices: { type: array, items: { $ref: '#/components/schemas/RosterRowNotice' } }
        status: { $ref: '#/components/schemas/RosterRowStatus' }
        isParentEmail: { type: boolean, description: guardian was made from the email cell. }
        duplicateRowNumber: { type: integer, description: Another row with this email or name. }
        matchedName: { type: string, description: The member with this email or name. }
        cells: { $ref: '#/components/schemas/RosterCells' }
    RosterGuardian:
      type: object
      required: [name, email]
      properties:
        name: { type: string }
        email: { type: string }
    RosterCells:
      type: object
      description: The text of a row after its correction, valid or not.
      required: [name, email, role, guardianName, guardianEmail]
      properties:
        name: { type: string }
        email: { type: string }
        role: { type: string }
        guardianName: { type: string }
        guardianEmail: { type: string }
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
      required: [addedCount, updatedCount, invitableMemberIds]
      properties:
        addedCount: { type: integer }
        updatedCount: { type: integer }
        invitableMemberIds:
          type: array
          description: The members who got an email address from this import.
          items: { type: string, format: uuid }
