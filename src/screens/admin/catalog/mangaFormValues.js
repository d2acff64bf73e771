import { compact, uniq } from 'es-toolkit';
import { LIMITS } from '../../../services/api/generated/limits';
import { countCharacters } from '../../../utils/text';

const parseKeywords = (text) => uniq(compact(text.split('\n').map((line) => line.trim())));

export const isCoverUrl = (text) => /^https:\/\/\S+$/.test(text);

export const findCoverUrlError = (text) =>
  isCoverUrl(text) ? undefined : 'Use an address that starts with https:// and has no spaces.';

export const findKeywordsError = (text) => {
  const keywords = parseKeywords(text);
  if (keywords.length > LIMITS.mangaKeywords) {
    return `Use at most ${LIMITS.mangaKeywords} lines.`;
  }
  if (keywords.some((keyword) => countCharacters(keyword) > LIMITS.mangaKeyword)) {
    return `Keep each line within ${LIMITS.mangaKeyword} characters.`;
  }
  return undefined;
};

export const convertToFormValues = ({ title, author, coverUrl, keywords = [] }) => ({
  title: title ?? '',
  author: author ?? '',
  coverUrl: coverUrl ?? '',
  keywords: keywords.join('\n'),
});

/** @returns {import('../../../services/api/generated/types').MangaFields} */
export const convertToMangaFields = ({ title, author, coverUrl, keywords }) => ({
  title,
  author,
  coverUrl: coverUrl.trim() || null,
  keywords: parseKeywords(keywords),
});
