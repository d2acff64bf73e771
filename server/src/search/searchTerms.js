import { selectRows } from '../database/selectRows.js';
import { extractGrams, extractSymbols, normalizeTerm } from './normalization.js';

export const MANGA_COLUMNS = `
  manga.id,
  manga.title,
  manga.author,
  manga.cover_url AS "coverUrl",
  manga.reader_count AS "readerCount"`;

export const ORDER_BY_POPULARITY =
  'ORDER BY manga.reader_count DESC, char_length(manga.title), manga.id';

const INSERT_SEARCH_TERMS = `
  INSERT INTO search_terms (manga_id, position, term, search_text, grams)
  SELECT * FROM json_to_recordset($rows)
    AS row ("mangaId" uuid, position smallint, term text, "searchText" text, grams text[])`;

const buildSearchTerms = (manga) =>
  [manga.title, ...manga.keywords].map((name, position) => {
    const term = normalizeTerm(name);
    const parts = [term, normalizeTerm(manga.author), ...extractSymbols(name)];
    const searchText = parts.join(' ');
    return { mangaId: manga.id, position, term, searchText, grams: extractGrams(parts) };
  });

export const replaceSearchTerms = async (database, mangaList, transaction) => {
  const mangaIds = mangaList.map((manga) => manga.id);
  await database.SearchTerm.destroy({ where: { mangaId: mangaIds }, transaction });
  // One JSON parameter is several times faster than bulkCreate, which escapes each gram.
  await database.sequelize.query(INSERT_SEARCH_TERMS, {
    bind: { rows: JSON.stringify(mangaList.flatMap(buildSearchTerms)) },
    transaction,
  });
};

/** Returns each manga that has one of `terms` as its title or a keyword, with that `term`. */
export const findMangaByTerms = (database, terms) =>
  selectRows(
    database,
    `SELECT DISTINCT term, ${MANGA_COLUMNS}
     FROM search_terms JOIN manga ON manga.id = manga_id
     WHERE term = ANY($terms)
     ORDER BY "readerCount" DESC, manga.id`,
    { terms },
  );
