import { getErrorMessage } from '../getErrorMessage';

it('returns the wording for a known code', () => {
  expect(getErrorMessage('banned')).toBe("Your account can't post right now.");
});

it.each(['code_of_a_newer_server', undefined])('returns the general wording for %s', (code) => {
  expect(getErrorMessage(code)).toMatch(/^Something went wrong/);
});
