import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { partition } from 'es-toolkit';
import { createDamagedFileError, RequestError } from '../errors.js';
import { unescapeFormula } from '../utils/spreadsheetFormulas.js';
import { isStorableText } from '../utils/text.js';
import { decodeText } from './decodeText.js';
import { parseMyAnimeListExport } from './parseMyAnimeListExport.js';
import { parseTitleTable } from './parseTitleTable.js';
import {
  assertCellCountWithinLimit,
  assertRowCountWithinLimit,
  createFileTooLargeError,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
} from './readListLimits.js';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
// Some exporters write MyAnimeList's numeric code in place of the status name.
const COMPLETED_STATUSES = new Set(['completed', '2']);
// Far above any catalog title. Normalizing a title of several megabytes would exhaust memory.
const MAX_TITLE_LENGTH = 2000;

const decompress = async (bytes) => {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') {
      throw createFileTooLargeError();
    }
    throw createDamagedFileError(`The gzip data is invalid: ${error.message}`);
  }
};

const parseCsvExport = (text) => {
  assertCellCountWithinLimit(text);
  return parseTitleTable(text, { maxRowCount: MAX_ROW_COUNT + 1 }).map((row) => {
    if (row.syntaxError) {
      throw createDamagedFileError(`Line ${row.lineNumber}: ${row.syntaxError}`);
    }
    const { title = '', author = '', status } = row.cells;
    return { title: unescapeFormula(title), author: unescapeFormula(author), status };
  });
};

const isCompleted = ({ status }) =>
  status === undefined || COMPLETED_STATUSES.has(status.toLowerCase());

const buildReadList = (rows) => {
  assertRowCountWithinLimit(rows.length);
  const titledRows = rows.filter((row) => row.title !== '');
  if (titledRows.length === 0) {
    throw new RequestError(400, 'empty_list', 'The list has no titles');
  }
  if (!titledRows.every((row) => isStorableText(row.title))) {
    throw createDamagedFileError('A title contains NUL or a lone surrogate');
  }
  if (titledRows.some((row) => row.title.length > MAX_TITLE_LENGTH)) {
    throw createDamagedFileError(`A title has more than ${MAX_TITLE_LENGTH} characters`);
  }
  const [completedRows, skippedRows] = partition(titledRows, isCompleted);
  return { completedRows, skippedCount: skippedRows.length };
};

/** Parses pasted text with one title on each line. */
export const parseReadListText = (text) => {
  const titles = text.match(/\S.*/g) ?? [];
  return buildReadList(titles.map((title) => ({ title: title.trim() })));
};

/** Parses a MyAnimeList XML export or a CSV with a "title" column, either of them gzipped or not. */
export const parseReadListFile = async (bytes) => {
  const isGzipped = bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
  const text = decodeText(isGzipped ? await decompress(bytes) : bytes);
  if (text.trim() === '') {
    return buildReadList([]);
  }
  const isXml = text.trimStart().startsWith('<');
  return buildReadList(isXml ? await parseMyAnimeListExport(text) : parseCsvExport(text));
};
