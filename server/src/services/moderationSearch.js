// The one query that is exempt from masking. Only /admin/reviews uses it.
import { buildPage } from '../database/paging.js';
import { selectRows } from '../database/selectRows.js';
import { escapeLikePattern, getDisplayName, isUuid } from '../utils/text.js';
import { buildPageClauses, CAN_VIEW_TEXT, CARD_COLUMNS } from './visibleReviews.js';

const SELECT_REVIEWS = `
  SELECT
    ${CARD_COLUMNS},
    review.text,
    NOT ${CAN_VIEW_TEXT} AS masked,
    (
      SELECT json_build_object('id', id, 'nickname', nickname, 'role', role, 'banned', banned)
      FROM users WHERE id = review.user_id
    ) AS author,
    ARRAY(
      SELECT json_build_object('reason', reason, 'count', count(*))
      FROM reports WHERE review_id = review.id
      GROUP BY reason ORDER BY count(*) DESC, reason
    ) AS reports
  FROM reviews review
  JOIN manga ON manga.id = review.manga_id
  WHERE NOT review.deleted`;

const HAS_REPORTS = 'EXISTS (SELECT FROM reports WHERE review_id = review.id)';

const buildReportCondition = (reported) => {
  if (reported === undefined) {
    return 'true';
  }
  return reported ? HAS_REPORTS : `NOT ${HAS_REPORTS}`;
};

const buildQueryCondition = (query) => {
  if (query === '') {
    return 'true';
  }
  if (isUuid(query)) {
    return 'review.user_id = $query';
  }
  return `(
    review.search_text LIKE lower($pattern)
    OR (review.author_nickname = '' AND $placeholderName ILIKE $pattern)
  )`;
};

export const searchReviews = async (database, operatorId, { query, reported }, pageQuery) => {
  const sql = `${SELECT_REVIEWS}
    AND ${buildReportCondition(reported)} AND ${buildQueryCondition(query)} ${buildPageClauses(pageQuery.limit)}`;
  const rows = await selectRows(database, sql, {
    viewerId: operatorId,
    query,
    pattern: `%${escapeLikePattern(query)}%`,
    placeholderName: getDisplayName(''),
    ...pageQuery,
  });
  return buildPage(rows, pageQuery.limit);
};
