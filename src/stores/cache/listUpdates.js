// Pure functions from one cache state to the next, for the paged lists.
import { pick, uniqBy } from 'es-toolkit';
import { FEED_LIST, READ_FEED_LIST } from '../../constants/lists';
import { EMPTY_LIST } from './emptyCache';
import { mergeManga, mergeReviews } from './recordUpdates';

// A review list holds references; selectors.js resolves them to the stored records.
const createReviewReference = (review) => pick(review, ['id', 'mangaId', 'isOwn', 'createdAt']);

export const getList = (cache, key) => cache.listsByKey[key] ?? EMPTY_LIST;

export const updateList = (cache, key, changes) => ({
  ...cache,
  listsByKey: { ...cache.listsByKey, [key]: { ...getList(cache, key), ...changes } },
});

const mergePageRecords = (cache, itemType, records) => {
  switch (itemType) {
    case 'review':
      return mergeReviews(cache, records);
    case 'manga':
      return mergeManga(cache, records);
    default:
      return cache;
  }
};

export const appendPage = (cache, { key, itemType, query }, page, pageNumber) => {
  const list = getList(cache, key);
  const pageItems = itemType === 'review' ? page.items.map(createReviewReference) : page.items;
  return updateList(mergePageRecords(cache, itemType, page.items), key, {
    items: uniqBy([...list.items, ...pageItems], (item) => item.id),
    nextCursor: page.nextCursor ?? null,
    pageCount: pageNumber,
    query,
    status: 'loaded',
  });
};

export const resetList = (cache, key) => updateList(cache, key, EMPTY_LIST);

export const replacePages = (cache, definition, page) =>
  appendPage(resetList(cache, definition.key), definition, page, 1);

export const updateListItems = (cache, key, transformItems) =>
  updateList(cache, key, { items: transformItems(getList(cache, key).items) });

/** Puts the user's review first in both feeds, unless a feed already starts with a newer one. */
export const prependToFeeds = (cache, review) => {
  const prependIfNewest = (items) => {
    const isNewest = items.length === 0 || review.createdAt > items[0].createdAt;
    return isNewest ? [createReviewReference(review), ...items] : items;
  };
  const cacheWithFeed = updateListItems(cache, FEED_LIST.key, prependIfNewest);
  return updateListItems(cacheWithFeed, READ_FEED_LIST.key, prependIfNewest);
};
