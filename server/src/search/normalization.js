import { deburr, uniq } from 'es-toolkit';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const VARIATION_SELECTORS = /\p{Variation_Selector}/gu;
const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const SYMBOLS = /[^\p{L}\p{N}\p{M}\s]+/gu;
// The lookahead lets matches overlap.
const GRAMS = /(?=([a-z]{3}|[^a-z ]))/gu;
// NFKC can expand one character to 18, and a B-tree entry holds about 2,700 bytes.
const MAX_TERM_LENGTH = 300;

const convertToHiragana = (katakana) =>
  String.fromCodePoint(katakana.codePointAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);

/** Removes differences of width, case, Latin accents and kana script. */
const foldText = (text) =>
  deburr(text.normalize('NFKC').toLowerCase())
    // deburr decomposes the text; NFC restores voiced kana and Hangul syllables.
    .normalize('NFC')
    .replace(VARIATION_SELECTORS, '')
    .replace(KATAKANA, convertToHiragana)
    .replaceAll('×', 'x');

export const extractSymbols = (text) => foldText(text).match(SYMBOLS) ?? [];

/** Returns the folded words of `text`. A text with no letter or digit, such as "&", keeps its symbols. */
export const extractWords = (text) => foldText(text).match(WORDS) ?? extractSymbols(text);

/** Returns `text` folded, without spacing or punctuation: "One Punch-Man" gives "onepunchman". */
export const normalizeTerm = (text) =>
  [...extractWords(text).join('')].slice(0, MAX_TERM_LENGTH).join('');

/**
 * Returns the index keys of `words`: each run of three letters from a to z, and each other
 * character. A text that contains a word has all of that word's keys.
 */
export const extractGrams = (words) =>
  uniq(Array.from(words.join(' ').matchAll(GRAMS), ([, gram]) => gram));
