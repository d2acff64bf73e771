import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import sax from 'sax';
import { createDamagedFileError, RequestError } from '../errors.js';
import { assertRowCountWithinLimit } from './readListLimits.js';

// Other requests run between two chunks.
const CHUNK_LENGTH = 32 * 1024;
// Both limits are far above those of any export, and bound the parser's memory.
const MAX_DEPTH = 20;
const MAX_TAG_DISTANCE = 1_000_000;
const FIELD_NAMES_BY_TAG = new Map([
  ['manga_title', 'title'],
  ['my_status', 'status'],
]);

/** Calls `onElement({ name, text }, parentElement)` at each closing tag. */
const parseXml = async (xml, onElement) => {
  const openElements = [];
  const parser = sax.parser(true);
  parser.onerror = (error) => {
    throw createDamagedFileError(`The XML is malformed: ${error.message.split('\n')[0]}`);
  };
  parser.onopentag = ({ name }) => {
    openElements.push({ name, text: '' });
    if (openElements.length > MAX_DEPTH) {
      throw createDamagedFileError(`The XML nests more than ${MAX_DEPTH} levels`);
    }
  };
  parser.ontext = (text) => {
    if (openElements.length > 0) {
      openElements.at(-1).text += text;
    }
  };
  parser.oncdata = parser.ontext;
  parser.onclosetag = () => onElement(openElements.pop(), openElements.at(-1));

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    if (parser.position - parser.startTagPosition > MAX_TAG_DISTANCE) {
      throw createDamagedFileError(`An XML tag or text exceeds ${MAX_TAG_DISTANCE} characters`);
    }
    await yieldToEventLoop();
  }
  parser.close();
};

/** @returns {Promise<{ title: string, status: string }[]>} */
export const parseMyAnimeListExport = async (xml) => {
  const rows = [];
  let fields = {};
  let hasAnime = false;

  await parseXml(xml, ({ name, text }, parent) => {
    if (!parent && name !== 'myanimelist') {
      throw createDamagedFileError('The XML has no <myanimelist> root element');
    }
    if (FIELD_NAMES_BY_TAG.has(parent?.name)) {
      throw createDamagedFileError(`<${parent.name}> must hold only text`);
    }
    if (FIELD_NAMES_BY_TAG.has(name) && parent.name === 'manga') {
      fields[FIELD_NAMES_BY_TAG.get(name)] = text.trim();
    }
    if (name === 'manga') {
      rows.push({ title: '', status: '', ...fields });
      fields = {};
      assertRowCountWithinLimit(rows.length);
    }
    hasAnime ||= name === 'anime';
  });

  if (hasAnime && rows.length === 0) {
    throw new RequestError(400, 'anime_export', 'The file is an anime list, not a manga list');
  }
  return rows;
};
