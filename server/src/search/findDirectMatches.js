import { buildLimitClause, markPrepared } from '../database/preparedStatements.js';
import { selectRows } from '../database/selectRows.js';
import { escapeLikePattern } from '../utils/text.js';
import { extractGrams } from './normalization.js';
import { MANGA_COLUMNS, ORDER_BY_POPULARITY } from './searchTerms.js';

export const MAX_SORTED_MATCH_COUNT = 1000;

// A subquery hides its value from the planner, so that one plan is reused for every search.
const TERM = '(SELECT $term::text)';
const GRAMS = '(SELECT $grams::text[])';
const WORD_PATTERNS = '(SELECT $wordPatterns::text[])';

const IS_EXACT = `term = ${TERM}`;
// Unlike LIKE, a range uses the index in a reused plan. 1114111 is the highest code point.
const IS_PREFIX = `(term BETWEEN ${TERM} AND ${TERM} || chr(1114111))`;
const HAS_ALL_GRAMS = `grams @> ${GRAMS}`;
const HAS_ALL_WORDS = `search_text LIKE ALL (${WORD_PATTERNS}::text[])`;

// Few matches are sorted. With many, a scan in popularity order fills the page sooner. The query
// counts them because a wrong estimate by the planner would scan the whole catalog.
const buildMostReadIdsQuery = (condition, limitClause) => `
  SELECT unnest(CASE
    WHEN count(*) < ${MAX_SORTED_MATCH_COUNT} THEN ARRAY(
      SELECT id FROM manga WHERE id = ANY(array_agg(match.manga_id))
      ${ORDER_BY_POPULARITY} ${limitClause}
    )
    ELSE ARRAY(
      SELECT id FROM manga
      WHERE (SELECT bool_or(${condition}) FROM search_terms WHERE manga_id = manga.id)
      ${ORDER_BY_POPULARITY} ${limitClause}
    )
  END) AS id
  FROM (SELECT manga_id FROM search_terms WHERE ${condition} LIMIT ${MAX_SORTED_MATCH_COUNT}) match`;

// Words are searched for only if the prefix matches leave part of the page empty.
const buildCandidateIdsQuery = (wordCondition, limitClause) => `
  WITH prefix_matches AS (${buildMostReadIdsQuery(IS_PREFIX, limitClause)})
  SELECT manga_id FROM search_terms WHERE ${IS_EXACT}
  UNION ALL
  SELECT id FROM prefix_matches
  UNION ALL
  SELECT id FROM (${buildMostReadIdsQuery(wordCondition, limitClause)}) word_matches
  WHERE (SELECT count(*) FROM prefix_matches) < $limit`;

// Position 0 is the main title. PostgreSQL arrays start at 1, so keywords[0] is null.
const buildMatchQuery = (wordCondition, limitClause) => `
  SELECT ${MANGA_COLUMNS}, manga.keywords[position] AS "matchedKeyword"
  FROM manga, LATERAL (
    SELECT position, ${IS_EXACT} AS is_exact, ${IS_PREFIX} AS is_prefix
    FROM search_terms
    WHERE manga_id = manga.id AND (${IS_PREFIX} OR ${HAS_ALL_WORDS})
    ORDER BY is_exact DESC, is_prefix DESC, position
    LIMIT 1
  ) best_term
  WHERE manga.id = ANY(ARRAY(${buildCandidateIdsQuery(wordCondition, limitClause)}))
  ORDER BY is_exact DESC, is_prefix DESC, manga.reader_count DESC, (is_exact AND position = 0) DESC,
    char_length(manga.title), manga.id
  ${limitClause}`;

/**
 * Returns the manga with a name that equals `term`, then those with a name that starts with it,
 * then those with all `words` anywhere in a name or the author.
 */
export const findDirectMatches = (database, { term, words }, limit) => {
  const grams = extractGrams(words);
  // Without a gram, scanning the table is faster than scanning the whole gram index.
  const wordCondition = grams.length > 0 ? `${HAS_ALL_GRAMS} AND ${HAS_ALL_WORDS}` : HAS_ALL_WORDS;
  const sql = buildMatchQuery(wordCondition, buildLimitClause(limit));
  const wordPatterns = words.map((word) => `%${escapeLikePattern(word)}%`);
  return selectRows(database, markPrepared(sql), { term, grams, wordPatterns, limit });
};
