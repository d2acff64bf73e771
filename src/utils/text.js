export const PLACEHOLDER_NAME = 'Nameless';

export const getDisplayName = (nickname) => nickname || PLACEHOLDER_NAME;

/** Counts Unicode code points after trimming, as the server does. */
export const countCharacters = (text) => [...text.trim()].length;

export const sliceCharacters = (text, maxLength) => [...text].slice(0, maxLength).join('');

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
  const slicedText = sliceCharacters(text, maxLength);
  return slicedText === text ? text : `${slicedText.trimEnd()}…`;
};
