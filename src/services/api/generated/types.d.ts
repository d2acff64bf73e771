// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the database answers */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Healthy */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              /** @enum {string} */
              status: 'ok';
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/users': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create an anonymous account */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        201: components['responses']['Credentials'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account-recoveries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Exchange a recovery code for a new token, which ends the previous token and its pushes
     * @description Case, spaces and dashes are ignored. An unknown code is 404 `recovery_code_not_found`.
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['RecoveryCode'];
        };
      };
      responses: {
        200: components['responses']['Credentials'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the caller's account */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['Me'];
        default: components['responses']['Error'];
      };
    };
    /**
     * Update the caller's account
     * @description A banned user may change `notifyLikes` and `pushToken`, but not `nickname`.
     */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            nickname?: components['schemas']['Nickname'];
            notifyLikes?: boolean;
            pushToken?: string | null;
          };
        };
      };
      responses: {
        200: components['responses']['Me'];
        default: components['responses']['Error'];
      };
    };
    post?: never;
    /** Delete the caller's account and all of its data */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Deleted */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/recovery-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a recovery code, which replaces the previous one */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description The code; the server keeps only its hash */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['RecoveryCode'];
          };
        };
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export the caller's read list and reviews */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description UTF-8 CSV with a byte order mark */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'text/csv': string;
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List all reviews, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
          /** @description `read` keeps only the reviews of manga that the caller has read. */
          filter?: 'read';
          /** @description Returns these reviews in one page; the other parameters are ignored. */
          ids?: components['schemas']['ReviewLookupIds'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['ReviewPage'];
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/manga': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search the catalog by title, keyword or author; without `q`, list the most read */
    get: {
      parameters: {
        query?: {
          q?: components['parameters']['Query'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Matches, best first */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['MangaSearchResult'][];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/manga/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    /** Get a manga with the caller's read entry */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description The manga */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['MangaDetail'];
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/manga/{id}/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    /** List other users' reviews of a manga, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['ReviewPage'];
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/read-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's read entries by `updatedAt`, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: number;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of read entries */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['ReadEntry'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    /** Add several manga to the caller's list, leaving existing entries unchanged */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            mangaIds: components['schemas']['Id'][];
          };
        };
      };
      responses: {
        /** @description The number of new entries */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              addedCount: number;
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/read-entries/{mangaId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        mangaId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    /**
     * Mark a manga as read, and optionally set the caller's review
     * @description Without `text`, an existing entry and its review stay unchanged. Empty `text` deletes the
     *     review. Text that an operator has deleted is 409 `review_removed`.
     */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          mangaId: components['schemas']['Id'];
        };
        cookie?: never;
      };
      requestBody?: {
        content: {
          'application/json': {
            text?: components['schemas']['ReviewText'];
            reviewIds?: components['schemas']['MaskedReviewIds'];
          };
        };
      };
      responses: {
        /** @description The entry, and those of `reviewIds` that still exist */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              readEntry: components['schemas']['ReadEntry'];
              reviews: components['schemas']['Review'][];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    post?: never;
    /** Remove a manga from the caller's list, with the caller's review of it */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          mangaId: components['schemas']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Removed, or not in the list */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/import-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Match a list of titles against the catalog, without changing anything
     * @description `file` is a MyAnimeList manga export or a CSV with a `title` column, gzipped or not.
     *
     *     | Status | Code | Cause |
     *     | --- | --- | --- |
     *     | 400 | `anime_export` | The file is a MyAnimeList anime export. |
     *     | 400 | `empty_list` | The file or text holds no title. |
     *     | 400 | `damaged_file` | The gzip data, XML or CSV is malformed, or the XML is not a MyAnimeList export. |
     *     | 400 | `file_not_utf8` | The file is not UTF-8 text. |
     *     | 400 | `title_column_missing` | The file is not XML and has no header row with a `title` column. |
     *     | 413 | `too_many_rows` | The list has more than 20,000 rows, or the CSV more than 1,000,000 cells. |
     *     | 413 | `payload_too_large` | The file exceeds 20 MB after decompression, or the JSON body 1 MB. |
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'multipart/form-data': {
            /** Format: binary */
            file: string;
          };
          'application/json': {
            /** @description One title per line */
            text: string;
          };
        };
      };
      responses: {
        /** @description The preview */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ImportPreview'];
          };
        };
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/likes/{reviewId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reviewId: components['parameters']['ReviewId'];
      };
      cookie?: never;
    };
    get?: never;
    /** Like another user's review */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          reviewId: components['parameters']['ReviewId'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['Review'];
        default: components['responses']['Error'];
      };
    };
    post?: never;
    /** Remove the caller's like */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          reviewId: components['parameters']['ReviewId'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['Review'];
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's notifications, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of notifications */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Notification'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark notifications as read */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            ids: components['schemas']['Id'][];
          };
        };
      };
      responses: {
        /** @description Marked */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/push-messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List unacknowledged push messages, waiting up to `waitSeconds` for the first */
    get: {
      parameters: {
        query?: {
          waitSeconds?: number;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Messages, oldest first */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['PushMessage'][];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/push-messages/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Acknowledge a push message */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Acknowledged, or absent */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/title-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request a title that the catalog lacks
     * @description A pending request with the same lowercased title is 409 `already_requested`.
     *     A user's 101st pending request is 409 `too_many_pending_requests`.
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            title: components['schemas']['RequestTitle'];
            author?: components['schemas']['RequestAuthor'];
            note?: components['schemas']['RequestNote'];
          };
        };
      };
      responses: {
        201: components['responses']['TitleRequest'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/title-requests/mine': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's title requests, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of title requests */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['TitleRequest'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{reviewId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reviewId: components['parameters']['ReviewId'];
      };
      cookie?: never;
    };
    get?: never;
    /** Report another user's review; a second report replaces the reason */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          reviewId: components['parameters']['ReviewId'];
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            reason: components['schemas']['ReportReason'];
          };
        };
      };
      responses: {
        /** @description Reported */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's blocks, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of blocks */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Block'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    /** Block the author of a review */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': {
            reviewId: components['schemas']['Id'];
          };
        };
      };
      responses: {
        /** @description The new or existing block */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Block'];
          };
        };
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove one of the caller's blocks */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Removed, or absent */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count the work that waits for an operator */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description The counts */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AdminSummary'];
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/title-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List pending title requests, newest first */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of pending requests */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['AdminTitleRequest'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/title-requests/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Approve a request by creating a manga or by linking an existing one
     * @description A request that is no longer pending is 409 `request_decided`.
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json':
            | components['schemas']['MangaFields']
            | {
                mangaId: components['schemas']['Id'];
              };
        };
      };
      responses: {
        200: components['responses']['TitleRequest'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/title-requests/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Reject a request
     * @description A request that is no longer pending is 409 `request_decided`.
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['TitleRequest'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/manga': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Add a manga to the catalog
     * @description The same title and author, in any letter case, is 409 `duplicate_manga`.
     */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: components['requestBodies']['MangaFields'];
      responses: {
        201: components['responses']['AdminManga'];
        default: components['responses']['Error'];
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/manga/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    /** Get a manga with its keywords */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: components['responses']['AdminManga'];
        default: components['responses']['Error'];
      };
    };
    /** Edit a manga; an absent `coverUrl` or `keywords` keeps the stored value */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody: components['requestBodies']['MangaFields'];
      responses: {
        200: components['responses']['AdminManga'];
        default: components['responses']['Error'];
      };
    };
    post?: never;
    /**
     * Delete a manga
     * @description A manga that has readers is 409 `manga_has_readers`.
     */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Deleted */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List reviews with their text, author and reports, newest first
     * @description `q` matches a nickname, a user id or review text.
     */
    get: {
      parameters: {
        query?: {
          /** @description Returns items older than this time. Take it from `nextCursor`. */
          before?: components['parameters']['Before'];
          /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
          beforeId?: components['parameters']['BeforeId'];
          limit?: components['parameters']['Limit'];
          q?: components['parameters']['Query'];
          /** @description `true` keeps only reviews with reports, `false` only those without. */
          reported?: boolean;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description A page of reviews */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['AdminReview'][];
              nextCursor: components['schemas']['Cursor'];
            };
          };
        };
        default: components['responses']['Error'];
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/reviews/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a review; its author keeps the read entry */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Deleted, or absent */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/reviews/{id}/reports': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Dismiss all reports of a review */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Dismissed */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a reader's account and all of its data */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Deleted */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}/ban': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    /** Ban a reader */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Banned */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    post?: never;
    /** Unban a reader */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Unbanned */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}/nickname': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Clear a reader's nickname */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: components['parameters']['Id'];
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Cleared */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        default: components['responses']['Error'];
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Id: string;
    /** Format: date-time */
    Timestamp: string;
    Nickname: string;
    ReviewText: string;
    SearchQuery: string;
    RequestTitle: string;
    RequestAuthor: string | null;
    RequestNote: string | null;
    MangaTitle: string;
    MangaAuthor: string;
    MangaKeyword: string;
    MangaKeywords: components['schemas']['MangaKeyword'][];
    CoverUrl: string | null;
    ReviewLookupIds: components['schemas']['Id'][];
    /** @description Masked reviews that the client holds; the response includes them. */
    MaskedReviewIds: components['schemas']['Id'][];
    Cursor: {
      before: components['schemas']['Timestamp'];
      beforeId: components['schemas']['Id'];
    } | null;
    Error: {
      code: string;
      message: string;
    };
    Credentials: {
      id: components['schemas']['Id'];
      token: string;
    };
    RecoveryCode: {
      recoveryCode: string;
    };
    Me: {
      id: components['schemas']['Id'];
      nickname: components['schemas']['Nickname'];
      /** @enum {string} */
      role: 'reader' | 'operator';
      banned: boolean;
      notifyLikes: boolean;
      pushToken: string | null;
      unreadNotificationCount: number;
      createdAt: components['schemas']['Timestamp'];
    };
    Manga: {
      id: components['schemas']['Id'];
      title: components['schemas']['MangaTitle'];
      author: components['schemas']['MangaAuthor'];
      coverUrl: components['schemas']['CoverUrl'];
      readerCount: number;
    };
    MangaSearchResult: components['schemas']['Manga'] & {
      /** @description The other title that matched `q`, when the main title did not. */
      matchedKeyword: string | null;
    };
    MangaDetail: components['schemas']['Manga'] & {
      readEntry: components['schemas']['ReadEntry'] | components['schemas']['Absent'];
    };
    MangaFields: {
      title: components['schemas']['MangaTitle'];
      author: components['schemas']['MangaAuthor'];
      coverUrl?: components['schemas']['CoverUrl'];
      keywords?: components['schemas']['MangaKeywords'];
    };
    Review: {
      id: components['schemas']['Id'];
      mangaId: components['schemas']['Id'];
      mangaTitle: components['schemas']['MangaTitle'];
      mangaAuthor: components['schemas']['MangaAuthor'];
      coverUrl: components['schemas']['CoverUrl'];
      /** @description The nickname, or "Nameless" */
      authorNickname: string;
      text: string | null;
      masked: boolean;
      likeCount: number;
      likedByMe: boolean;
      isOwn: boolean;
      createdAt: components['schemas']['Timestamp'];
      /** Format: date-time */
      editedAt: string | null;
    };
    ReadEntry: {
      /** @description `<userId>_<mangaId>` */
      id: string;
      manga: components['schemas']['Manga'];
      /** @enum {string} */
      source: 'read_it' | 'added';
      review: components['schemas']['Review'] | components['schemas']['Absent'];
      createdAt: components['schemas']['Timestamp'];
      updatedAt: components['schemas']['Timestamp'];
    };
    /** @enum {object|null} */
    Absent: never | null;
    ImportPreview: {
      matchedManga: components['schemas']['Manga'][];
      ambiguousTitles: {
        title: string;
        candidates: components['schemas']['Manga'][];
      }[];
      unmatchedTitles: string[];
      /** @description Rows whose status is not Completed */
      skippedCount: number;
    };
    Notification: {
      id: components['schemas']['Id'];
      /** @enum {string} */
      type: 'like';
      actorNickname: string;
      reviewId: components['schemas']['Id'];
      mangaId: components['schemas']['Id'];
      mangaTitle: components['schemas']['MangaTitle'];
      coverUrl: components['schemas']['CoverUrl'];
      reviewRemoved: boolean;
      read: boolean;
      createdAt: components['schemas']['Timestamp'];
    };
    PushMessage: {
      id: components['schemas']['Id'];
      title: string;
      body: string;
      mangaId: components['schemas']['Id'];
    };
    TitleRequest: {
      id: components['schemas']['Id'];
      title: components['schemas']['RequestTitle'];
      author: components['schemas']['RequestAuthor'];
      note: components['schemas']['RequestNote'];
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected';
      mangaId: string | null;
      createdAt: components['schemas']['Timestamp'];
      /** Format: date-time */
      decidedAt: string | null;
    };
    /** @enum {string} */
    ReportReason: 'spoiler' | 'nickname' | 'abuse' | 'spam';
    Block: {
      id: components['schemas']['Id'];
      /** @description The displayed name when the block was created */
      nickname: string;
      createdAt: components['schemas']['Timestamp'];
    };
    AdminSummary: {
      pendingRequestCount: number;
      reportedReviewCount: number;
    };
    AdminManga: components['schemas']['Manga'] & {
      keywords: components['schemas']['MangaKeywords'];
    };
    AdminTitleRequest: components['schemas']['TitleRequest'] & {
      requesterNickname: string;
      similarManga: components['schemas']['Manga'][];
    };
    /** @description `text` is always present; `masked` is true when the operator has not read the manga. */
    AdminReview: components['schemas']['Review'] & {
      author: {
        id: components['schemas']['Id'];
        nickname: components['schemas']['Nickname'];
        /** @enum {string} */
        role: 'reader' | 'operator';
        banned: boolean;
      };
      reports: {
        reason: components['schemas']['ReportReason'];
        count: number;
      }[];
    };
  };
  responses: {
    /**
     * @description 400 `invalid_request`; 401 `unauthorized`; 403 `banned`, `operator_required` or `own_review`;
     *     404 `not_found` or `<resource>_not_found`; 409 as each operation describes; 413
     *     `payload_too_large`; 429 `rate_limited`, with `Retry-After`; 503 `database_unavailable`.
     */
    Error: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description The account's id and bearer token */
    Credentials: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Credentials'];
      };
    };
    /** @description The caller's account */
    Me: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Me'];
      };
    };
    /** @description The review */
    Review: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Review'];
      };
    };
    /** @description A page of reviews */
    ReviewPage: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': {
          items: components['schemas']['Review'][];
          nextCursor: components['schemas']['Cursor'];
        };
      };
    };
    /** @description The title request */
    TitleRequest: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['TitleRequest'];
      };
    };
    /** @description The manga with its keywords */
    AdminManga: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['AdminManga'];
      };
    };
  };
  parameters: {
    Id: components['schemas']['Id'];
    ReviewId: components['schemas']['Id'];
    /** @description Returns items older than this time. Take it from `nextCursor`. */
    Before: components['schemas']['Timestamp'];
    /** @description Breaks ties between items at `before`. Take it from `nextCursor`. */
    BeforeId: components['schemas']['Id'];
    Limit: number;
    Query: components['schemas']['SearchQuery'];
  };
  requestBodies: {
    MangaFields: {
      content: {
        'application/json': components['schemas']['MangaFields'];
      };
    };
  };
  headers: never;
  pathItems: never;
}
export type Id = components['schemas']['Id'];
export type Timestamp = components['schemas']['Timestamp'];
export type Nickname = components['schemas']['Nickname'];
export type ReviewText = components['schemas']['ReviewText'];
export type SearchQuery = components['schemas']['SearchQuery'];
export type RequestTitle = components['schemas']['RequestTitle'];
export type RequestAuthor = components['schemas']['RequestAuthor'];
export type RequestNote = components['schemas']['RequestNote'];
export type MangaTitle = components['schemas']['MangaTitle'];
export type MangaAuthor = components['schemas']['MangaAuthor'];
export type MangaKeyword = components['schemas']['MangaKeyword'];
export type MangaKeywords = components['schemas']['MangaKeywords'];
export type CoverUrl = components['schemas']['CoverUrl'];
export type ReviewLookupIds = components['schemas']['ReviewLookupIds'];
export type MaskedReviewIds = components['schemas']['MaskedReviewIds'];
export type Cursor = components['schemas']['Cursor'];
export type Error = components['schemas']['Error'];
export type Credentials = components['schemas']['Credentials'];
export type RecoveryCode = components['schemas']['RecoveryCode'];
export type Me = components['schemas']['Me'];
export type Manga = components['schemas']['Manga'];
export type MangaSearchResult = components['schemas']['MangaSearchResult'];
export type MangaDetail = components['schemas']['MangaDetail'];
export type MangaFields = components['schemas']['MangaFields'];
export type Review = components['schemas']['Review'];
export type ReadEntry = components['schemas']['ReadEntry'];
export type Absent = components['schemas']['Absent'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type Notification = components['schemas']['Notification'];
export type PushMessage = components['schemas']['PushMessage'];
export type TitleRequest = components['schemas']['TitleRequest'];
export type ReportReason = components['schemas']['ReportReason'];
export type Block = components['schemas']['Block'];
export type AdminSummary = components['schemas']['AdminSummary'];
export type AdminManga = components['schemas']['AdminManga'];
export type AdminTitleRequest = components['schemas']['AdminTitleRequest'];
export type AdminReview = components['schemas']['AdminReview'];
export type ResponseError = components['responses']['Error'];
export type ResponseCredentials = components['responses']['Credentials'];
export type ResponseMe = components['responses']['Me'];
export type ResponseReview = components['responses']['Review'];
export type ResponseReviewPage = components['responses']['ReviewPage'];
export type ResponseTitleRequest = components['responses']['TitleRequest'];
export type ResponseAdminManga = components['responses']['AdminManga'];
export type ParameterId = components['parameters']['Id'];
export type ParameterReviewId = components['parameters']['ReviewId'];
export type ParameterBefore = components['parameters']['Before'];
export type ParameterBeforeId = components['parameters']['BeforeId'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterQuery = components['parameters']['Query'];
export type RequestBodyMangaFields = components['requestBodies']['MangaFields'];
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
