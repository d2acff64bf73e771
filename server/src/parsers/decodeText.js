import { RequestError } from '../errors.js';

export const decodeText = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message = 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".';
    throw new RequestError(400, 'file_not_utf8', message);
  }
};
