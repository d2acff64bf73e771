/** Every record in the cache came from the server. Pending writes are never merged into it. */
export const EMPTY_CACHE = {
  me: null,
  mangaById: {},
  /** Other users' reviews. The user's own review is part of its read entry. */
  reviewsById: {},
  /** Values are `{ mangaId, review, updatedAt }`. */
  readEntriesByMangaId: {},
  isReadListComplete: false,
  hasReadListFailed: false,
  listsByKey: {},
};

export const EMPTY_LIST = {
  items: [],
  nextCursor: null,
  pageCount: 0,
  /** The query parameters that `items` were loaded with. */
  query: undefined,
  /** "loading", "loaded", "failed", "loadingMore" or "loadMoreFailed". */
  status: 'loading',
};
