/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
export const isStorableText = (text) => text.isWellFormed() && !text.includes('\0');

/**
 * Returns the form in which two titles, or two authors, count as the same. Punctuation is kept:
 * "Doubt" and "Doubt!!" are different works. Only curly quotes, which autocorrection inserts, are
 * made straight.
 */
export const getIdentityKey = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

export const getDisplayName = (nickname) => nickname || 'Nameless';

export const isUuid = (text) => /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);

export const escapeLikePattern = (text) => text.replace(/[\\%_]/g, '\\$&');
