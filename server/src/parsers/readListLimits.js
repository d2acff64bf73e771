import { RequestError } from '../errors.js';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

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
