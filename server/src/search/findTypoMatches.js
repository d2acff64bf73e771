import measureEditDistance from 'damerau-levenshtein';
import { orderBy, uniqBy } from 'es-toolkit';
import { markPrepared } from '../database/preparedStatements.js';
import { selectRows } from '../database/selectRows.js';
import { MANGA_COLUMNS } from './searchTerms.js';

const NEIGHBOR_COUNT = 40;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const MIN_LENGTH_FOR_PREFIX_MATCH = 7;

// A term with a typo shares a long prefix or a long suffix with the intended name, so that name is
// one of its neighbors in the forward index or in the reversed index.
// An edit adds at most one character that the name lacks, which excludes most neighbors cheaply.
const SELECT_NEIGHBORS = markPrepared(`
  SELECT ${MANGA_COLUMNS}, term, position, manga.keywords[position] AS "matchedKeyword"
  FROM (
    (SELECT manga_id, position, term FROM search_terms
      WHERE term < $term ORDER BY term DESC LIMIT ${NEIGHBOR_COUNT})
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE term > $term ORDER BY term LIMIT ${NEIGHBOR_COUNT})
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE reverse(term) < reverse($term) ORDER BY reverse(term) DESC LIMIT ${NEIGHBOR_COUNT})
    UNION ALL
    (SELECT manga_id, position, term FROM search_terms
      WHERE reverse(term) > reverse($term) ORDER BY reverse(term) LIMIT ${NEIGHBOR_COUNT})
  ) neighbor
  JOIN manga ON manga.id = manga_id
  WHERE char_length(term) >= char_length($term) - $maxEditCount
    AND char_length(translate($term, left(term, char_length($term) + $maxEditCount), '')) <= $maxEditCount`);

const countEdits = (source, target) => measureEditDistance(source, target).steps;

// A single edit is at the first differing character, so four corrections cover every case.
const isOneEditFromPrefix = (term, name) => {
  if (term.length < MIN_LENGTH_FOR_PREFIX_MATCH) {
    return false;
  }
  const index = term.split('').findIndex((character, offset) => character !== name[offset]);
  const corrections = [
    term.slice(index + 1),
    name.charAt(index) + term.slice(index),
    name.charAt(index) + term.slice(index + 1),
    term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  ];
  return corrections.some((correction) => name.startsWith(correction, index));
};

/** Returns the manga whose title or keyword is `term` with a small typo, closest first. */
export const findTypoMatches = async (database, term, limit) => {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  const maxEditCount = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;

  const neighbors = await selectRows(database, SELECT_NEIGHBORS, { term, maxEditCount });
  const matches = neighbors
    .map((neighbor) => ({ ...neighbor, editCount: countEdits(term, neighbor.term) }))
    .filter((match) => match.editCount <= maxEditCount || isOneEditFromPrefix(term, match.term));
  const rankedMatches = orderBy(
    matches,
    ['editCount', 'readerCount', 'position'],
    ['asc', 'desc', 'asc'],
  );
  return uniqBy(rankedMatches, (match) => match.id).slice(0, limit);
};
