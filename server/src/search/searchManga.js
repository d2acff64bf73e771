import { selectRows } from '../database/selectRows.js';
import { findDirectMatches } from './findDirectMatches.js';
import { findTypoMatches } from './findTypoMatches.js';
import { extractWords, normalizeTerm } from './normalization.js';
import { MANGA_COLUMNS, ORDER_BY_POPULARITY } from './searchTerms.js';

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
  const matches = await findDirectMatches(database, { term, words: extractWords(query) }, limit);
  return matches.length > 0 ? matches : findTypoMatches(database, term, limit);
};
