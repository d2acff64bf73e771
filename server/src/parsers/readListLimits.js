import { RequestError } from '../errors.js';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
const MAX_CSV_CELL_COUNT = 1_000_000;

export const createFileTooLargeError = () =>
  new RequestError(
    413,
    'payload_too_large',
    `file must be one file of at most ${MAX_FILE_BYTES} bytes after decompression`,
  );

export const assertRowCountWithinLimit = (rowCount) => {
  if (rowCount > MAX_ROW_COUNT) {
    throw new RequestError(413, 'too_many_rows', `A list must have at most ${MAX_ROW_COUNT} rows`);
  }
};

/** Bounds the parsing of empty cells and rows, which do not count towards MAX_ROW_COUNT. */
export const assertCellCountWithinLimit = (csvText) => {
  const cellCount = csvText.split(/[,;\t\r\n]/, MAX_CSV_CELL_COUNT + 1).length;
  if (cellCount > MAX_CSV_CELL_COUNT) {
    const message = `A CSV list must have at most ${MAX_CSV_CELL_COUNT} cells, including empty ones`;
    throw new RequestError(413, 'too_many_rows', message);
  }
};
