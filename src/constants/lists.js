// A list definition names a paged route and the cache key that holds its pages. With `itemType`,
// the items are also merged into the cache's records. A search keeps one key for all its queries,
// so the previous results stay on screen while the next ones load.

export const PAGE_SIZE = 20;

export const FEED_LIST = { key: 'feed', path: '/reviews', itemType: 'review' };

export const READ_FEED_LIST = { ...FEED_LIST, key: 'readFeed', query: { filter: 'read' } };

export const MOST_READ_LIST = {
  key: 'mostRead',
  path: '/manga',
  query: { limit: 18 },
  itemType: 'manga',
};

export const NOTIFICATION_LIST = { key: 'notifications', path: '/notifications' };

export const OWN_REQUEST_LIST = { key: 'ownRequests', path: '/title-requests/mine' };

export const BLOCK_LIST = { key: 'blocks', path: '/blocks' };

export const PENDING_REQUEST_LIST = { key: 'pendingRequests', path: '/admin/title-requests' };

export const defineMangaReviewList = (mangaId) => ({
  key: `mangaReviews:${mangaId}`,
  path: '/manga/{id}/reviews',
  pathParameters: { id: mangaId },
  itemType: 'review',
});

export const defineSearchList = (searchText) => ({
  key: 'search',
  path: '/manga',
  query: { q: searchText },
  itemType: 'manga',
});

export const REPORTED_REVIEWS_KEY = 'reportedReviews';
export const UNREPORTED_REVIEWS_KEY = 'unreportedReviews';

export const defineModerationList = (searchText, isReported) => ({
  key: isReported ? REPORTED_REVIEWS_KEY : UNREPORTED_REVIEWS_KEY,
  path: '/admin/reviews',
  query: { q: searchText, reported: isReported },
});
