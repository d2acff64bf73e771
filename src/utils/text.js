export const PLACEHOLDER_NAME = 'Nameless';

/** Counts Unicode code points after trimming, as the server does. */
export const countCharacters = (text) => [...text.trim()].length;

export const formatCount = (count) => count.toLocaleString('en-US');

/** Returns "1 like" or "1,284 likes". */
export const formatQuantity = (count, noun) =>
  `${formatCount(count)} ${count === 1 ? noun : `${noun}s`}`;

/** Returns a message for the user if `text` is longer than `limit`. */
export const findLengthError = (text, limit = Infinity) => {
  const excessCount = countCharacters(text) - limit;
  return excessCount > 0 ? `Too long by ${formatQuantity(excessCount, 'character')}.` : undefined;
};

/** Returns the first `maxLength` code points of `text`, with an ellipsis if it was longer. */
export const truncateText = (text, maxLength) => {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
};
