// The parts of the cache that survive a restart. Each has its own storage key and is saved in the
// API's shape, so a change to one does not rewrite the others.
import { FEED_LIST, PAGE_SIZE } from '../../constants/lists';
import { resolveReviews } from '../selectors';
import { getList, replacePages } from './listUpdates';
import { mergeMe, mergeReadEntries } from './recordUpdates';

const getFirstFeedReviews = (cache) =>
  resolveReviews(cache, [], getList(cache, FEED_LIST.key).items.slice(0, PAGE_SIZE));

const ME_SECTION = {
  key: 'cache.me',
  getDependencies: (cache) => [cache.me],
  serialize: (cache) => cache.me,
  restore: (cache, me) => {
    if (typeof me.nickname !== 'string') {
      throw new Error(`nickname must be a string, received ${me.nickname}`);
    }
    return mergeMe(cache, me);
  },
};

const READ_LIST_SECTION = {
  key: 'cache.readList',
  getDependencies: (cache) => [
    cache.isReadListComplete,
    cache.readEntriesByMangaId,
    ...Object.keys(cache.readEntriesByMangaId).map((mangaId) => cache.mangaById[mangaId]),
  ],
  serialize: (cache) => ({
    isComplete: cache.isReadListComplete,
    items: Object.values(cache.readEntriesByMangaId).map(({ mangaId, review, updatedAt }) => ({
      manga: cache.mangaById[mangaId],
      review,
      updatedAt,
    })),
  }),
  restore: (cache, { isComplete, items }) => ({
    ...mergeReadEntries(cache, items),
    isReadListComplete: isComplete,
  }),
};

const FEED_SECTION = {
  key: 'cache.feed',
  getDependencies: getFirstFeedReviews,
  serialize: (cache) => {
    const items = getFirstFeedReviews(cache);
    return items.length > 0 ? { items } : null;
  },
  restore: (cache, page) => replacePages(cache, FEED_LIST, page),
};

/** A section is saved when one of its dependencies changes, and deleted if it serializes to null. */
export const CACHE_SECTIONS = [ME_SECTION, READ_LIST_SECTION, FEED_SECTION];
