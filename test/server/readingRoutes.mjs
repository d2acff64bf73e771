import { orderBy } from 'es-toolkit';
import { findRows } from './database.mjs';
import { createEmptyResponse, createErrorResponse } from './responses.mjs';
import { serializePage } from './serializers.mjs';

const findReviewsByIds = (database, ids) =>
  findRows(database.reviews, ({ id }) => ids.includes(id));

const listReviews = ({ database, user, query, serializeReview }) => {
  if (query.ids) {
    const items = findReviewsByIds(database, query.ids.split(',')).map(serializeReview);
    return Response.json({ items, nextCursor: null });
  }
  const rows = findRows(
    database.reviews,
    ({ mangaId }) => query.filter !== 'read' || database.findReadEntry(user.id, mangaId),
  );
  return Response.json(serializePage(rows, query, serializeReview));
};

const searchManga = ({ database, query: { q = '', limit = 20 }, serializeManga }) => {
  const rows = findRows(database.catalog, ({ title }) =>
    title.toLowerCase().includes(q.toLowerCase()),
  );
  const items = orderBy(rows.map(serializeManga), ['readerCount'], ['desc']);
  return Response.json({ items: items.slice(0, Number(limit)) });
};

const getManga = ({ database, user, id, serializeManga, serializeReadEntry }) => {
  if (!database.catalog.has(id)) {
    return createErrorResponse(404, 'manga_not_found');
  }
  const readEntry = database.findReadEntry(user.id, id);
  return Response.json({
    ...serializeManga(database.catalog.get(id)),
    readEntry: readEntry ? serializeReadEntry(readEntry) : null,
  });
};

const listMangaReviews = ({ database, user, id, query, serializeReview }) => {
  const rows = findRows(database.reviews, (row) => row.mangaId === id && row.userId !== user.id);
  return Response.json(serializePage(rows, query, serializeReview));
};

const listReadEntries = ({ database, user, query, serializeReadEntry }) => {
  const rows = findRows(database.readEntries, ({ userId }) => userId === user.id);
  return Response.json(serializePage(rows, query, serializeReadEntry, 'updatedAt'));
};

const saveReadEntry = ({ database, user, id, body, serializeReadEntry, serializeReview }) => {
  if (!database.catalog.has(id)) {
    return createErrorResponse(404, 'manga_not_found');
  }
  const readEntry = database.saveReadEntry(user.id, id, body.text);
  return Response.json({
    readEntry: serializeReadEntry(readEntry),
    reviews: findReviewsByIds(database, body.reviewIds ?? []).map(serializeReview),
  });
};

const deleteReadEntry = ({ database, user, id }) => {
  database.deleteReadEntry(user.id, id);
  return createEmptyResponse();
};

const setLike = ({ database, user, id, serializeReview }, isLiked) => {
  const review = database.reviews.get(id);
  if (!review) {
    return createErrorResponse(404, 'review_not_found');
  }
  if (review.userId === user.id) {
    return createErrorResponse(403, 'own_review');
  }
  if (!isLiked) {
    review.likerIds.delete(user.id);
  } else if (!review.likerIds.has(user.id)) {
    review.likerIds.add(user.id);
    database.insertRow(database.notifications, {
      id: `${user.id}_${review.id}`,
      recipientId: review.userId,
      actorId: user.id,
      reviewId: review.id,
      mangaId: review.mangaId,
      read: false,
    });
  }
  return Response.json(serializeReview(review));
};

export const READING_ROUTES = {
  'GET /reviews': { handleRequest: listReviews },
  'GET /manga': { handleRequest: searchManga },
  'GET /manga/:id': { handleRequest: getManga },
  'GET /manga/:id/reviews': { handleRequest: listMangaReviews },
  'GET /read-entries': { handleRequest: listReadEntries },
  'PUT /read-entries/:id': { handleRequest: saveReadEntry },
  'DELETE /read-entries/:id': { handleRequest: deleteReadEntry },
  'PUT /likes/:id': { handleRequest: (context) => setLike(context, true) },
  'DELETE /likes/:id': { handleRequest: (context) => setLike(context, false) },
};
