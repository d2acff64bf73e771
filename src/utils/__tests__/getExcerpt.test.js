import { getExcerpt } from '../getExcerpt';

it.each([
  ['360 characters', 'あ'.repeat(360)],
  ['8 lines', '1\n2\n3\n4\n5\n6\n7\n8'],
])('returns a text of %s whole', (sizeName, text) => {
  expect(getExcerpt(text)).toBe(text);
});

it('shortens a text of 361 characters to 240', () => {
  expect(getExcerpt('𠮷'.repeat(361))).toBe(`${'𠮷'.repeat(240)}…`);
});

it('shortens a text of 9 lines to 5', () => {
  expect(getExcerpt('1\n2\n3\n4\n5\n6\n7\n8\n9')).toBe('1\n2\n3\n4\n5…');
});
