import { orderBy, pick } from 'es-toolkit';
import { findRows } from './database.mjs';

const DEFAULT_PAGE_SIZE = 20;

const getDisplayName = (user) => user.nickname || 'Nameless';

export const serializePage = (rows, query, serializeRow, cursorField = 'createdAt') => {
  const remainingRows = rows.filter((row) => !query.before || row[cursorField] < query.before);
  const limit = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  const pageRows = orderBy(remainingRows, [cursorField], ['desc']).slice(0, limit);
  const lastRow = pageRows.at(-1);
  const hasNextPage = remainingRows.length > limit;
  return {
    items: pageRows.map(serializeRow),
    nextCursor: hasNextPage ? { before: lastRow[cursorField], beforeId: lastRow.id } : null,
  };
};

/** Returns the functions that turn rows into the API's shapes, as `viewer` may see them. */
export const createSerializers = (database, viewer) => {
  const serializeMe = () => ({
    ...pick(viewer, ['id', 'nickname', 'role', 'banned', 'notifyLikes', 'pushToken', 'createdAt']),
    unreadNotificationCount: findRows(
      database.notifications,
      ({ recipientId, read }) => recipientId === viewer.id && !read,
    ).length,
  });

  const serializeManga = (manga) => ({
    ...pick(manga, ['id', 'title', 'author', 'coverUrl']),
    readerCount: manga.readerIds.size,
  });

  const serializeReview = (review) => {
    const manga = database.catalog.get(review.mangaId);
    const masked = !database.findReadEntry(viewer.id, manga.id);
    return {
      ...pick(review, ['id', 'mangaId', 'createdAt', 'editedAt']),
      mangaTitle: manga.title,
      mangaAuthor: manga.author,
      coverUrl: manga.coverUrl,
      authorNickname: getDisplayName(database.users.get(review.userId)),
      text: masked ? null : review.text,
      masked,
      likeCount: review.likerIds.size,
      likedByMe: review.likerIds.has(viewer.id),
      isOwn: review.userId === viewer.id,
    };
  };

  const serializeReadEntry = (readEntry) => {
    const review = database.reviews.get(readEntry.reviewId);
    return {
      ...pick(readEntry, ['id', 'source', 'createdAt', 'updatedAt']),
      manga: serializeManga(database.catalog.get(readEntry.mangaId)),
      review: review ? serializeReview(review) : null,
    };
  };

  const serializeNotification = (notification) => {
    const manga = database.catalog.get(notification.mangaId);
    return {
      ...pick(notification, ['id', 'reviewId', 'mangaId', 'read', 'createdAt']),
      type: 'like',
      actorNickname: getDisplayName(database.users.get(notification.actorId)),
      mangaTitle: manga.title,
      coverUrl: manga.coverUrl,
      reviewRemoved: !database.reviews.has(notification.reviewId),
    };
  };

  return {
    serializeMe,
    serializeManga,
    serializeReview,
    serializeReadEntry,
    serializeNotification,
  };
};
