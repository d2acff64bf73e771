import { uniqBy } from 'es-toolkit';
import { selectRows } from '../database/selectRows.js';
import { escapeLikePattern } from '../utils/text.js';
import { findTypoMatches } from './findTypoMatches.js';
import { buildQueryGrams, extractWords, normalizeTerm } from './normalization.js';
import { MANGA_COLUMNS } from './searchTerms.js';

const ORDER_BY_POPULARITY = 'ORDER BY manga.reader_count DESC, char_length(manga.title), manga.id';

// In ranking order: the whole name, a prefix of it, then all words anywhere in the name or author.
const MATCH_CONDITIONS = [
  'term = $term',
  'term LIKE $prefixPattern',
  'grams @> $grams AND search_text LIKE ALL ($wordPatterns)',
];

// Position 0 is the main title. PostgreSQL arrays start at 1, so keywords[0] is null.
const buildMatchQuery = (condition) => `
  SELECT ${MANGA_COLUMNS}, manga.keywords[(
    SELECT min(position) FROM search_terms WHERE manga_id = manga.id AND ${condition}
  )] AS "matchedKeyword"
  FROM manga
  WHERE manga.id IN (SELECT manga_id FROM search_terms WHERE ${condition})
  ${ORDER_BY_POPULARITY}
  LIMIT $limit`;

const listMostReadManga = (database, limit) =>
  selectRows(database, `SELECT ${MANGA_COLUMNS} FROM manga ${ORDER_BY_POPULARITY} LIMIT $limit`, {
    limit,
  });

/** Returns up to `limit` manga, best match first. A blank `query` returns the most read. */
export const searchManga = async (database, query, limit) => {
  if (query.trim() === '') {
    return listMostReadManga(database, limit);
  }
  const term = normalizeTerm(query);
  if (term === '') {
    return [];
  }

  const words = extractWords(query);
  const bind = {
    term,
    prefixPattern: `${escapeLikePattern(term)}%`,
    grams: buildQueryGrams(words),
    wordPatterns: words.map((word) => `%${escapeLikePattern(word)}%`),
    limit,
  };

  let matches = [];
  for (const condition of MATCH_CONDITIONS) {
    const rows = await selectRows(database, buildMatchQuery(condition), bind);
    matches = uniqBy([...matches, ...rows], (manga) => manga.id);
    if (matches.length >= limit) {
      return matches.slice(0, limit);
    }
  }
  return matches.length > 0 ? matches : findTypoMatches(database, term, limit);
};
