// The masking rule. Every review that a reader route returns is selected here, and PostgreSQL
// returns its text only to its author or to a viewer who has a read entry for its manga.
import { buildPage } from '../database/paging.js';
import { buildLimitClause, markPrepared } from '../database/preparedStatements.js';
import { selectRows } from '../database/selectRows.js';
import { createNotFoundError } from '../errors.js';

export const CAN_VIEW_TEXT = `(
  review.user_id = $viewerId
  OR (SELECT true FROM read_entries WHERE user_id = $viewerId AND manga_id = review.manga_id) IS TRUE
)`;

export const CARD_COLUMNS = `
  review.id,
  review.manga_id AS "mangaId",
  manga.title AS "mangaTitle",
  manga.author AS "mangaAuthor",
  manga.cover_url AS "coverUrl",
  review.author_nickname AS "authorNickname",
  review.like_count AS "likeCount",
  (SELECT true FROM likes WHERE user_id = $viewerId AND review_id = review.id) IS TRUE AS "likedByMe",
  review.user_id = $viewerId AS "isOwn",
  review.created_at AS "createdAt",
  review.edited_at AS "editedAt"`;

const IS_BEFORE_CURSOR = '(review.created_at, review.id) < ($before, $beforeId)';
const ORDER_BY_NEWEST = 'ORDER BY review.created_at DESC, review.id DESC';

export const buildPageClauses = (limit) =>
  `AND ${IS_BEFORE_CURSOR} ${ORDER_BY_NEWEST} ${buildLimitClause(limit + 1)}`;

const IS_LISTED = `
  NOT review.deleted
  AND review.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $viewerId)`;

const SELECT_VISIBLE_REVIEWS = `
  SELECT ${CARD_COLUMNS}, CASE WHEN ${CAN_VIEW_TEXT} THEN review.text END AS text
  FROM reviews review
  JOIN manga ON manga.id = review.manga_id
  WHERE ${IS_LISTED}`;

const SELECT_ENTRY_REVIEWS = `
  SELECT review.id, review.created_at
  FROM reviews review
  WHERE review.manga_id = entry.manga_id AND ${IS_LISTED} AND ${IS_BEFORE_CURSOR}
  ${ORDER_BY_NEWEST}`;

// Filtering the whole feed scans every review when the viewer's titles have few. The n newest
// reviews belong to the n most recently reviewed titles, so only those titles' pages are merged.
const buildReadTitleCondition = (limitClause) => `review.id = ANY(ARRAY(
  WITH recently_reviewed AS (
    SELECT entry.manga_id
    FROM read_entries entry, LATERAL (${SELECT_ENTRY_REVIEWS} LIMIT 1) review
    WHERE entry.user_id = $viewerId
    ${ORDER_BY_NEWEST} ${limitClause}
  )
  SELECT review.id
  FROM recently_reviewed entry, LATERAL (${SELECT_ENTRY_REVIEWS} ${limitClause}) review
  ${ORDER_BY_NEWEST} ${limitClause}
))`;

const selectPage = async (database, condition, bind) => {
  const sql = `${SELECT_VISIBLE_REVIEWS} AND ${condition} ${buildPageClauses(bind.limit)}`;
  return buildPage(await selectRows(database, markPrepared(sql), bind), bind.limit);
};

export const listAllReviews = (database, viewerId, pageQuery) =>
  selectPage(database, 'true', { viewerId, ...pageQuery });

export const listReadTitleReviews = (database, viewerId, pageQuery) =>
  selectPage(database, buildReadTitleCondition(buildLimitClause(pageQuery.limit + 1)), {
    viewerId,
    ...pageQuery,
  });

export const listOtherUsersReviews = (database, viewerId, mangaId, pageQuery) =>
  selectPage(database, 'review.manga_id = $mangaId AND review.user_id <> $viewerId', {
    viewerId,
    mangaId,
    ...pageQuery,
  });

export const findReviewsByIds = (database, viewerId, reviewIds, transaction) => {
  const sql = `${SELECT_VISIBLE_REVIEWS} AND review.id = ANY($reviewIds)`;
  return selectRows(database, sql, { viewerId, reviewIds }, transaction);
};

/** Throws a 404 if the review is deleted or the viewer has blocked its author. */
export const getVisibleReview = async (database, viewerId, reviewId, transaction) => {
  const [review] = await findReviewsByIds(database, viewerId, [reviewId], transaction);
  if (!review) {
    throw createNotFoundError('review', reviewId);
  }
  return review;
};

export const findOwnReviews = (database, viewerId, mangaIds, transaction) => {
  const sql = `${SELECT_VISIBLE_REVIEWS}
    AND review.user_id = $viewerId AND review.manga_id = ANY($mangaIds)`;
  return selectRows(database, sql, { viewerId, mangaIds }, transaction);
};
