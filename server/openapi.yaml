openapi: 3.0.3
info:
  title: Atogaki API
  version: 1.0.0
  description: |
    Strings in a JSON body are trimmed before validation, and lengths count Unicode code points.
    A review's `text` is returned only to its author and to readers of its manga; the routes under
    `/admin/reviews` are the one exception. A write by a banned user is 403 `banned` unless the
    operation has `x-allows-banned-users`.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: Healthy
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /users:
    post:
      summary: Create an anonymous account
      security: []
      responses:
        '201': { $ref: '#/components/responses/Credentials' }
        default: { $ref: '#/components/responses/Error' }

  /account-recoveries:
    post:
      summary: Exchange a recovery code for a new token, which ends the previous token and its pushes
      description: Case, spaces and dashes are ignored. An unknown code is 404 `recovery_code_not_found`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryCode' }
      responses:
        '200': { $ref: '#/components/responses/Credentials' }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      summary: Get the caller's account
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
    put:
      summary: Update the caller's account
      description: A banned user may change `notifyLikes` and `pushToken`, but not `nickname`.
      x-allows-banned-users: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                nickname: { $ref: '#/components/schemas/Nickname' }
                notifyLikes: { type: boolean }
                pushToken: { type: string, nullable: true, minLength: 1, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Delete the caller's account and all of its data
      x-allows-banned-users: true
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }

  /me/recovery-code:
    post:
      summary: Create a recovery code, which replaces the previous one
      responses:
        '200':
          description: The code; the server keeps only its hash
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      summary: Export the caller's read list and reviews
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /reviews:
    get:
      summary: List all reviews, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
        - name: filter
          in: query
          description: '`read` keeps only the reviews of manga that the caller has read.'
          schema: { type: string, enum: [read] }
        - name: ids
          in: query
          description: Returns these reviews in one page; the other parameters are ignored.
          explode: false
          allowReserved: true
          schema: { $ref: '#/components/schemas/ReviewLookupIds' }
      responses:
        '200': { $ref: '#/components/responses/ReviewPage' }
        default: { $ref: '#/components/responses/Error' }

  /manga:
    get:
      summary: Search the catalog by title, keyword or author; without `q`, list the most read
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Matches, best first
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/MangaSearchResult' } }
        default: { $ref: '#/components/responses/Error' }

  /manga/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      summary: Get a manga with the caller's read entry
      responses:
        '200':
          description: The manga
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MangaDetail' }
        default: { $ref: '#/components/responses/Error' }

  /manga/{id}/reviews:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      summary: List other users' reviews of a manga, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/ReviewPage' }
        default: { $ref: '#/components/responses/Error' }

  /read-entries:
    get:
      summary: List the caller's read entries by `updatedAt`, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 20 }
      responses:
        '200':
          description: A page of read entries
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ReadEntry' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      summary: Add several manga to the caller's list, leaving existing entries unchanged
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [mangaIds]
              properties:
                mangaIds:
                  { type: array, maxItems: 20000, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The number of new entries
          content:
            application/json:
              schema:
                type: object
                required: [addedCount]
                properties:
                  addedCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /read-entries/{mangaId}:
    parameters:
      - { name: mangaId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      summary: Mark a manga as read, and optionally set the caller's review
      description: |
        Without `text`, an existing entry and its review stay unchanged. Empty `text` deletes the
        review. Text that an operator has deleted is 409 `review_removed`.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                text: { $ref: '#/components/schemas/ReviewText' }
                reviewIds: { $ref: '#/components/schemas/MaskedReviewIds' }
      responses:
        '200':
          description: The entry, and those of `reviewIds` that still exist
          content:
            application/json:
              schema:
                type: object
                required: [readEntry, reviews]
                properties:
                  readEntry: { $ref: '#/components/schemas/ReadEntry' }
                  reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Remove a manga from the caller's list, with the caller's review of it
      responses:
        '204': { description: 'Removed, or not in the list' }
        default: { $ref: '#/components/responses/Error' }

  /import-previews:
    post:
      summary: Match a list of titles against the catalog, without changing anything
      description: |
        `file` is a MyAnimeList manga export or a CSV with a `title` column, gzipped or not.

        | Status | Code | Cause |
        | --- | --- | --- |
        | 400 | `anime_export` | The file is a MyAnimeList anime export. |
        | 400 | `empty_list` | The file or text holds no title. |
        | 400 | `damaged_file` | The gzip data, XML or CSV is malformed, or the XML is not a MyAnimeList export. |
        | 400 | `file_not_utf8` | The file is not UTF-8 text. |
        | 400 | `title_column_missing` | The file is not XML and has no header row with a `title` column. |
        | 413 | `too_many_rows` | The list has more than 20,000 rows, or the CSV more than 1,000,000 cells. |
        | 413 | `payload_too_large` | The file exceeds 20 MB after decompression, or the JSON body 1 MB. |
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [text]
              properties:
                text: { type: string, description: One title per line }
      responses:
        '200':
          description: The preview
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }

  /likes/{reviewId}:
    parameters:
      - $ref: '#/components/parameters/ReviewId'
    put:
      summary: Like another user's review
      responses:
        '200': { $ref: '#/components/responses/Review' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Remove the caller's like
      responses:
        '200': { $ref: '#/components/responses/Review' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      summary: List the caller's notifications, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/read:
    put:
      summary: Mark notifications as read
      x-allows-banned-users: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ids]
              properties:
                ids: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: Marked }
        default: { $ref: '#/components/responses/Error' }

  /push-messages:
    get:
      summary: List unacknowledged push messages, waiting up to `waitSeconds` for the first
      parameters:
        - name: waitSeconds
          in: query
          schema: { type: integer, minimum: 0, maximum: 25, default: 0 }
      responses:
        '200':
          description: Messages, oldest first
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PushMessage' } }
        default: { $ref: '#/components/responses/Error' }

  /push-messages/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Acknowledge a push message
      x-allows-banned-users: true
      responses:
        '204': { description: 'Acknowledged, or absent' }
        default: { $ref: '#/components/responses/Error' }

  /title-requests:
    post:
      summary: Request a title that the catalog lacks
      description: |
        A pending request with the same lowercased title is 409 `already_requested`.
        A user's 101st pending request is 409 `too_many_pending_requests`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [title]
              properties:
                title: { $ref: '#/components/schemas/RequestTitle' }
                author: { $ref: '#/components/schemas/RequestAuthor' }
                note: { $ref: '#/components/schemas/RequestNote' }
      responses:
        '201': { $ref: '#/components/responses/TitleRequest' }
        default: { $ref: '#/components/responses/Error' }

  /title-requests/mine:
    get:
      summary: List the caller's title requests, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of title requests
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TitleRequest' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }

  /reports/{reviewId}:
    parameters:
      - $ref: '#/components/parameters/ReviewId'
    put:
      summary: Report another user's review; a second report replaces the reason
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/ReportReason' }
      responses:
        '204': { description: Reported }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      summary: List the caller's blocks, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of blocks
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Block' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }
    post:
      summary: Block the author of a review
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reviewId]
              properties:
                reviewId: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The new or existing block
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/Error' }

  /blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Remove one of the caller's blocks
      responses:
        '204': { description: 'Removed, or absent' }
        default: { $ref: '#/components/responses/Error' }

  /admin/summary:
    get:
      summary: Count the work that waits for an operator
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSummary' }
        default: { $ref: '#/components/responses/Error' }

  /admin/title-requests:
    get:
      summary: List pending title requests, newest first
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of pending requests
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AdminTitleRequest' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }

  /admin/title-requests/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      summary: Approve a request by creating a manga or by linking an existing one
      description: A request that is no longer pending is 409 `request_decided`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - $ref: '#/components/schemas/MangaFields'
                - type: object
                  additionalProperties: false
                  required: [mangaId]
                  properties:
                    mangaId: { $ref: '#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/TitleRequest' }
        default: { $ref: '#/components/responses/Error' }

  /admin/title-requests/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      summary: Reject a request
      description: A request that is no longer pending is 409 `request_decided`.
      responses:
        '200': { $ref: '#/components/responses/TitleRequest' }
        default: { $ref: '#/components/responses/Error' }

  /admin/manga:
    post:
      summary: Add a manga to the catalog
      description: The same title and author, in any letter case, is 409 `duplicate_manga`.
      requestBody: { $ref: '#/components/requestBodies/MangaFields' }
      responses:
        '201': { $ref: '#/components/responses/AdminManga' }
        default: { $ref: '#/components/responses/Error' }

  /admin/manga/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      summary: Get a manga with its keywords
      responses:
        '200': { $ref: '#/components/responses/AdminManga' }
        default: { $ref: '#/components/responses/Error' }
    put:
      summary: Edit a manga; an absent `coverUrl` or `keywords` keeps the stored value
      requestBody: { $ref: '#/components/requestBodies/MangaFields' }
      responses:
        '200': { $ref: '#/components/responses/AdminManga' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Delete a manga
      description: A manga that has readers is 409 `manga_has_readers`.
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }

  /admin/reviews:
    get:
      summary: List reviews with their text, author and reports, newest first
      description: '`q` matches a nickname, a user id or review text.'
      parameters:
        - $ref: '#/components/parameters/Before'
        - $ref: '#/components/parameters/BeforeId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Query'
        - name: reported
          in: query
          description: '`true` keeps only reviews with reports, `false` only those without.'
          schema: { type: boolean }
      responses:
        '200':
          description: A page of reviews
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AdminReview' } }
                  nextCursor: { $ref: '#/components/schemas/Cursor' }
        default: { $ref: '#/components/responses/Error' }

  /admin/reviews/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Delete a review; its author keeps the read entry
      responses:
        '204': { description: 'Deleted, or absent' }
        default: { $ref: '#/components/responses/Error' }

  /admin/reviews/{id}/reports:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Dismiss all reports of a review
      responses:
        '204': { description: Dismissed }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}:
    description: An operator as the target of any `/admin/users` route is 403 `target_is_operator`.
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Delete a reader's account and all of its data
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}/ban:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      summary: Ban a reader
      responses:
        '204': { description: Banned }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Unban a reader
      responses:
        '204': { description: Unbanned }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{id}/nickname:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      summary: Clear a reader's nickname
      responses:
        '204': { description: Cleared }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ReviewId:
      { name: reviewId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Before:
      name: before
      in: query
      description: Returns items older than this time. Take it from `nextCursor`.
      allowReserved: true
      schema: { $ref: '#/components/schemas/Timestamp' }
    BeforeId:
      name: beforeId
      in: query
      description: Breaks ties between items at `before`. Take it from `nextCursor`.
      schema: { $ref: '#/components/schemas/Id' }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 50, default: 20 }
    Query:
      name: q
      in: query
      allowReserved: true
      allowEmptyValue: true
      schema: { $ref: '#/components/schemas/SearchQuery' }

  requestBodies:
    MangaFields:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MangaFields' }

  responses:
    Error:
      description: |
        400 `invalid_request`; 401 `unauthorized`; 403 `banned`, `operator_required` or `own_review`;
        404 `not_found` or `<resource>_not_found`; 409 as each operation describes; 413
        `payload_too_large`; 429 `rate_limited`, with `Retry-After`; 503 `database_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Credentials:
      description: The account's id and bearer token
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Credentials' }
    Me:
      description: The caller's account
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Me' }
    Review:
      description: The review
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Review' }
    ReviewPage:
      description: A page of reviews
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/Review' } }
              nextCursor: { $ref: '#/components/schemas/Cursor' }
    TitleRequest:
      description: The title request
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TitleRequest' }
    AdminManga:
      description: The manga with its keywords
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AdminManga' }

  schemas:
    Id: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    Timestamp: { type: string, format: date-time }

    # The app's limits are generated from the schemas that have `maxLength` or `maxItems`.
    Nickname: { type: string, maxLength: 20 }
    ReviewText: { type: string, maxLength: 1000 }
    SearchQuery: { type: string, maxLength: 200, pattern: '^[^\u0000]*$' }
    RequestTitle: { type: string, minLength: 1, maxLength: 200 }
    RequestAuthor: { type: string, nullable: true, maxLength: 100 }
    RequestNote: { type: string, nullable: true, maxLength: 500 }
    MangaTitle: { type: string, minLength: 1, maxLength: 300 }
    MangaAuthor: { type: string, maxLength: 300 }
    MangaKeyword: { type: string, minLength: 1, maxLength: 300 }
    MangaKeywords:
      { type: array, maxItems: 30, items: { $ref: '#/components/schemas/MangaKeyword' } }
    CoverUrl: { type: string, nullable: true, maxLength: 2000, pattern: '^https://\S+$' }
    ReviewLookupIds: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Id' } }
    MaskedReviewIds:
      description: Masked reviews that the client holds; the response includes them.
      type: array
      maxItems: 200
      items: { $ref: '#/components/schemas/Id' }

    Cursor:
      type: object
      nullable: true
      required: [before, beforeId]
      properties:
        before: { $ref: '#/components/schemas/Timestamp' }
        beforeId: { $ref: '#/components/schemas/Id' }

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }

    Credentials:
      type: object
      additionalProperties: false
      required: [id, token]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        token: { type: string }

    RecoveryCode:
      type: object
      additionalProperties: false
      required: [recoveryCode]
      properties:
        recoveryCode: { type: string, minLength: 1, maxLength: 100 }

    Me:
      type: object
      additionalProperties: false
      required:
        [id, nickname, role, banned, notifyLikes, pushToken, unreadNotificationCount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { $ref: '#/components/schemas/Nickname' }
        role: { type: string, enum: [reader, operator] }
        banned: { type: boolean }
        notifyLikes: { type: boolean }
        pushToken: { type: string, nullable: true }
        unreadNotificationCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    Manga:
      type: object
      required: [id, title, author, coverUrl, readerCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/MangaTitle' }
        author: { $ref: '#/components/schemas/MangaAuthor' }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        readerCount: { type: integer, minimum: 0 }

    MangaSearchResult:
      allOf:
        - $ref: '#/components/schemas/Manga'
        - type: object
          required: [matchedKeyword]
          properties:
            matchedKeyword:
              description: The other title that matched `q`, when the main title did not.
              type: string
              nullable: true

    MangaDetail:
      allOf:
        - $ref: '#/components/schemas/Manga'
        - type: object
          required: [readEntry]
          properties:
            readEntry:
              oneOf:
                - $ref: '#/components/schemas/ReadEntry'
                - $ref: '#/components/schemas/Absent'

    MangaFields:
      type: object
      additionalProperties: false
      required: [title, author]
      properties:
        title: { $ref: '#/components/schemas/MangaTitle' }
        author: { $ref: '#/components/schemas/MangaAuthor' }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        keywords: { $ref: '#/components/schemas/MangaKeywords' }

    Review:
      type: object
      required:
        - id
        - mangaId
        - mangaTitle
        - mangaAuthor
        - coverUrl
        - authorNickname
        - text
        - masked
        - likeCount
        - likedByMe
        - isOwn
        - createdAt
        - editedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        mangaId: { $ref: '#/components/schemas/Id' }
        mangaTitle: { $ref: '#/components/schemas/MangaTitle' }
        mangaAuthor: { $ref: '#/components/schemas/MangaAuthor' }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        authorNickname: { type: string, description: 'The nickname, or "Nameless"' }
        text: { type: string, nullable: true }
        masked: { type: boolean }
        likeCount: { type: integer, minimum: 0 }
        likedByMe: { type: boolean }
        isOwn: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        editedAt: { type: string, format: date-time, nullable: true }

    ReadEntry:
      type: object
      additionalProperties: false
      required: [id, manga, source, review, createdAt, updatedAt]
      properties:
        id: { type: string, description: '`<userId>_<mangaId>`' }
        manga: { $ref: '#/components/schemas/Manga' }
        source: { type: string, enum: [read_it, added] }
        review:
          oneOf:
            - $ref: '#/components/schemas/Review'
            - $ref: '#/components/schemas/Absent'
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    # OpenAPI 3.0 has no null type and cannot make a reference nullable.
    Absent: { type: object, nullable: true, enum: [null] }

    ImportPreview:
      type: object
      additionalProperties: false
      required: [matchedManga, ambiguousTitles, unmatchedTitles, skippedCount]
      properties:
        matchedManga: { type: array, items: { $ref: '#/components/schemas/Manga' } }
        ambiguousTitles:
          type: array
          items:
            type: object
            required: [title, candidates]
            properties:
              title: { type: string }
              candidates: { type: array, items: { $ref: '#/components/schemas/Manga' } }
        unmatchedTitles: { type: array, items: { type: string } }
        skippedCount: { type: integer, description: Rows whose status is not Completed }

    Notification:
      type: object
      additionalProperties: false
      required:
        - id
        - type
        - actorNickname
        - reviewId
        - mangaId
        - mangaTitle
        - coverUrl
        - reviewRemoved
        - read
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [like] }
        actorNickname: { type: string }
        reviewId: { $ref: '#/components/schemas/Id' }
        mangaId: { $ref: '#/components/schemas/Id' }
        mangaTitle: { $ref: '#/components/schemas/MangaTitle' }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        reviewRemoved: { type: boolean }
        read: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    PushMessage:
      type: object
      additionalProperties: false
      required: [id, title, body, mangaId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        body: { type: string }
        mangaId: { $ref: '#/components/schemas/Id' }

    TitleRequest:
      type: object
      required: [id, title, author, note, status, mangaId, createdAt, decidedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/RequestTitle' }
        author: { $ref: '#/components/schemas/RequestAuthor' }
        note: { $ref: '#/components/schemas/RequestNote' }
        status: { type: string, enum: [pending, approved, rejected] }
        mangaId: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        decidedAt: { type: string, format: date-time, nullable: true }

    ReportReason: { type: string, enum: [spoiler, nickname, abuse, spam] }

    Block:
      type: object
      additionalProperties: false
      required: [id, nickname, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string, description: The displayed name when the block was created }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    AdminSummary:
      type: object
      additionalProperties: false
      required: [pendingRequestCount, reportedReviewCount]
      properties:
        pendingRequestCount: { type: integer }
        reportedReviewCount: { type: integer }

    AdminManga:
      allOf:
        - $ref: '#/components/schemas/Manga'
        - type: object
          required: [keywords]
          properties:
            keywords: { $ref: '#/components/schemas/MangaKeywords' }

    AdminTitleRequest:
      allOf:
        - $ref: '#/components/schemas/TitleRequest'
        - type: object
          required: [requesterNickname, similarManga]
          properties:
            requesterNickname: { type: string }
            similarManga: { type: array, items: { $ref: '#/components/schemas/Manga' } }

    AdminReview:
      description: '`text` is always present; `masked` is true when the operator has not read the manga.'
      allOf:
        - $ref: '#/components/schemas/Review'
        - type: object
          required: [author, reports]
          properties:
            author:
              type: object
              required: [id, nickname, role, banned]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                nickname: { $ref: '#/components/schemas/Nickname' }
                role: { type: string, enum: [reader, operator] }
                banned: { type: boolean }
            reports:
              type: array
              items:
                type: object
                required: [reason, count]
                properties:
                  reason: { $ref: '#/components/schemas/ReportReason' }
                  count: { type: integer }
