import Papa from 'papaparse';
import { FORMULA_PREFIX } from '../utils/spreadsheetFormulas.js';

const COLUMN_NAMES = ['title', 'author', 'review', 'added_on', 'reviewed_on', 'edited_on'];

const formatDate = (date) => date?.toISOString().split('T')[0];

export const serializeReadListCsv = (readEntries) => {
  const rows = readEntries.map(({ manga, review, createdAt }) => [
    manga.title,
    manga.author,
    review?.text,
    formatDate(createdAt),
    formatDate(review?.createdAt),
    formatDate(review?.editedAt),
  ]);
  const csv = Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PREFIX });
  // Excel reads a CSV as UTF-8 only if it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + csv;
};
