paths:
  /leaderboards/{kind}:
    get:
      operationId: getLeaderboard
      summary: Ranks the active athletes over one season.
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LeaderboardKind' }
        - name: seasonId
          in: query
          description: Defaults to the latest season that has started.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The leaderboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    LeaderboardKind: { type: string, enum: [attendance, miles, improvement] }
    LeaderboardEntry:
      type: object
      required: [athleteId, name, rank, value, sourceCount]
      properties:
        athleteId: { type: string, format: uuid }
        name: { type: string }
        group: { $ref: '#/components/schemas/TrainingGroup' }
        rank: { type: integer, description: Equal values share a rank. }
        value:
          type: number
          format: double
          description: Practices attended, miles travelled, or mean improvement in percent.
        sourceCount:
          type: integer
          description: The number of practices, meets or disciplines that value is computed from.
    Leaderboard:
      type: object
      required: [seasonId, rankedCount, topEntries, familyEntries]
      properties:
        seasonId: { type: string, format: uuid }
        rankedCount: { type: integer }
        topEntries:
          type: array
          description: The first 20 entries, by rank and then by name.
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        familyEntries:
          type: array
          description: The entries of the viewer and the viewer's children, at any rank.
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
