import { XMLParser } from 'fast-xml-parser';
import { createDamagedFileError, RequestError } from '../errors.js';
import { assertRowCountWithinLimit } from './readListLimits.js';

const USED_TAGS = new Set(['myanimelist', 'manga', 'anime', 'manga_title', 'my_status']);

const xmlParser = new XMLParser({
  // Keeps titles such as "86" and "1.10" as text.
  parseTagValue: false,
  // Trimming each text node would remove the space between text and a CDATA section.
  trimValues: false,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'manga',
  updateTag: (tagName) => USED_TAGS.has(tagName),
});

const parseXml = (text) => {
  try {
    return xmlParser.parse(text.trimStart(), true);
  } catch (error) {
    throw createDamagedFileError(`The XML is malformed: ${error.message}`);
  }
};

const getChildText = (manga, tagName) => {
  const content = manga[tagName] ?? '';
  if (typeof content !== 'string') {
    throw createDamagedFileError(`Each <manga> must have one <${tagName}> that holds only text`);
  }
  return content.trim();
};

/** @returns {{ title: string, status: string }[]} */
export const parseMyAnimeListExport = (text) => {
  // Counting tags refuses an oversized list without parsing it.
  assertRowCountWithinLimit(text.split('<manga>').length - 1);

  const { myanimelist } = parseXml(text);
  if (myanimelist === undefined) {
    throw createDamagedFileError('The XML has no <myanimelist> root element');
  }
  if (myanimelist.anime !== undefined && !myanimelist.manga) {
    throw new RequestError(400, 'anime_export', 'The file is an anime list, not a manga list');
  }
  return (myanimelist.manga ?? []).map((manga) => ({
    title: getChildText(manga, 'manga_title'),
    status: getChildText(manga, 'my_status'),
  }));
};
