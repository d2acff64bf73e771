import { countCharacters, truncateText } from './text';

// The excerpt is shorter than the threshold, so expanding it always shows more than a few words.
const COLLAPSE_THRESHOLD = { characterCount: 360, lineCount: 8 };
const EXCERPT_SIZE = { characterCount: 240, lineCount: 5 };

/** Returns `text` itself if it is short, and otherwise its beginning with an ellipsis. */
export const getExcerpt = (text) => {
  const lines = text.split(/\r\n|[\n\r\u2028\u2029]/);
  const isShort =
    lines.length <= COLLAPSE_THRESHOLD.lineCount &&
    countCharacters(text) <= COLLAPSE_THRESHOLD.characterCount;
  if (isShort) {
    return text;
  }
  const firstLines = lines.slice(0, EXCERPT_SIZE.lineCount).join('\n');
  return truncateText(text, Math.min(countCharacters(firstLines), EXCERPT_SIZE.characterCount));
};
