import measureEditDistance from 'damerau-levenshtein';
import { orderBy, uniqBy } from 'es-toolkit';
import { selectRows } from '../database/selectRows.js';
import { MANGA_COLUMNS } from './searchTerms.js';

const NEIGHBOR_COUNT = 40;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const MIN_LENGTH_FOR_PREFIX_MATCH = 7;

// A term with a typo shares a long prefix or a long suffix with the intended name, so that name is
// one of its neighbors in the forward index or in the reversed index.
const SELECT_NEIGHBORS = `
  SELECT ${MANGA_COLUMNS}, term, manga.keywords[position] AS "matchedKeyword"
  FROM (
    (SELECT manga_id, position, term FROM search_terms
      WHERE term < $term ORDER BY term DESC LIMIT $count)
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE term > $term ORDER BY term LIMIT $count)
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE reverse(term) < reverse($term) ORDER BY reverse(term) DESC LIMIT $count)
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE reverse(term) > reverse($term) ORDER BY reverse(term) LIMIT $count)
  ) neighbor
  JOIN manga ON manga.id = manga_id`;

const countEdits = (source, target) => measureEditDistance(source, target).steps;

const isOneEditFromPrefix = (term, name) =>
  term.length >= MIN_LENGTH_FOR_PREFIX_MATCH &&
  [-1, 0, 1].some((offset) => countEdits(term, name.slice(0, term.length + offset)) <= 1);

/** Returns the manga whose title or keyword is `term` with a small typo, closest first. */
export const findTypoMatches = async (database, term, limit) => {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  const maxEditCount = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;

  const neighbors = await selectRows(database, SELECT_NEIGHBORS, { term, count: NEIGHBOR_COUNT });
  const matches = neighbors
    .map((neighbor) => ({ ...neighbor, editCount: countEdits(term, neighbor.term) }))
    .filter((match) => match.editCount <= maxEditCount || isOneEditFromPrefix(term, match.term));
  const rankedMatches = orderBy(matches, ['editCount', 'readerCount'], ['asc', 'desc']);
  return uniqBy(rankedMatches, (match) => match.id).slice(0, limit);
};
