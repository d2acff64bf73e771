import { compact, difference, uniq } from 'es-toolkit';
import { isStorableText } from '../utils/text.js';
import { decodeText } from './decodeText.js';
import { parseTitleTable } from './parseTitleTable.js';
import { findMangaFieldsError } from './findMangaFieldsError.js';

export const CATALOG_COLUMN_NAMES = ['title', 'author', 'cover_url', 'keywords'];

// A blank cover_url or keywords cell is omitted, so the import keeps the stored value.
const buildMangaFields = ({ title = '', author = '', cover_url: coverUrl, keywords = '' }) => {
  const fields = { title, author };
  if (coverUrl) {
    fields.coverUrl = coverUrl;
  }
  const keywordList = uniq(compact(keywords.split('|').map((keyword) => keyword.trim())));
  if (keywordList.length > 0) {
    fields.keywords = keywordList;
  }
  return fields;
};

const findRowError = (row, fields) => {
  if (!isStorableText(Object.values(row.cells).join(''))) {
    return 'The row contains a NUL character';
  }
  return row.syntaxError ?? findMangaFieldsError(fields);
};

/** Returns the manga fields of each row, a message for each invalid row, and the unknown columns. */
export const parseCatalogFile = (bytes) => {
  const tableRows = parseTitleTable(decodeText(bytes));
  const rows = [];
  const errors = [];
  for (const row of tableRows) {
    const fields = buildMangaFields(row.cells);
    const error = findRowError(row, fields);
    if (error) {
      errors.push(`Line ${row.lineNumber}: ${error}`);
    } else {
      rows.push(fields);
    }
  }
  const columnNames = compact(Object.keys(tableRows[0]?.cells ?? {}));
  return { rows, errors, ignoredColumnNames: difference(columnNames, CATALOG_COLUMN_NAMES) };
};
