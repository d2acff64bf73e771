import { countCharacters, findLengthError, formatQuantity, truncateText } from '../text';

describe('countCharacters', () => {
  it.each([
    [' \n ', 0],
    [' a b ', 3],
    ['𠮷野家', 3],
    ['e\u0301', 2],
  ])('counts %j as %i code points after trimming', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe('formatQuantity', () => {
  it.each([
    [0, '0 likes'],
    [1, '1 like'],
    [1284, '1,284 likes'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatQuantity(count, 'like')).toBe(expectedText);
  });
});

describe('findLengthError', () => {
  it('accepts a text at the limit', () => {
    expect(findLengthError('abc', 3)).toBeUndefined();
  });

  it('names the excess of a text past the limit', () => {
    expect(findLengthError('abcde', 3)).toBe('Too long by 2 characters.');
  });
});

describe('truncateText', () => {
  it.each([
    ['abc', 'abc'],
    ['ab cd', 'ab…'],
    ['𠮷𠮷𠮷𠮷', '𠮷𠮷𠮷…'],
  ])('limits "%s" to 3 code points as "%s"', (text, expectedText) => {
    expect(truncateText(text, 3)).toBe(expectedText);
  });
});
