import { uniq, uniqBy } from 'es-toolkit';
import { normalizeTerm } from '../search/normalization.js';
import { findMangaByTerms } from '../search/searchTerms.js';
import { getIdentityKey } from '../utils/text.js';

const isSameName = (first, second) => getIdentityKey(first) === getIdentityKey(second);

const findCandidatesByTerm = async (database, terms) => {
  const candidatesByTerm = new Map(terms.map((term) => [term, []]));
  for (const manga of await findMangaByTerms(database, terms)) {
    candidatesByTerm.get(manga.term).push(manga);
  }
  return candidatesByTerm;
};

// A wrong match unmasks reviews, so a match needs one candidate whose main title is the row's.
const findCertainMatch = (row, candidates) => {
  const authorCandidates = row.author
    ? candidates.filter((manga) => isSameName(manga.author, row.author))
    : candidates;
  const titleMatches = authorCandidates.filter((manga) => isSameName(manga.title, row.title));
  return titleMatches.length === 1 ? titleMatches[0] : null;
};

export const previewImport = async (database, { completedRows, skippedCount }) => {
  const uniqueRows = uniqBy(completedRows, ({ title, author }) =>
    getIdentityKey(JSON.stringify([title, author])),
  );
  const rows = uniqueRows.map((row) => ({ ...row, term: normalizeTerm(row.title) }));
  const terms = rows.map((row) => row.term);
  const candidatesByTerm = await findCandidatesByTerm(database, terms);

  const matchedManga = [];
  const ambiguousTitles = [];
  const unmatchedTitles = [];
  for (const row of rows) {
    const candidates = candidatesByTerm.get(row.term);
    const certainMatch = findCertainMatch(row, candidates);
    if (certainMatch) {
      matchedManga.push(certainMatch);
    } else if (candidates.length > 0) {
      ambiguousTitles.push({ title: row.title, candidates });
    } else {
      unmatchedTitles.push(row.title);
    }
  }

  return {
    matchedManga: uniqBy(matchedManga, (manga) => manga.id),
    ambiguousTitles,
    unmatchedTitles: uniq(unmatchedTitles),
    skippedCount,
  };
};
