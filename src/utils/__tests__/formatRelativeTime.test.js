import { formatRelativeTime } from '../formatRelativeTime';

// These times have no offset, so the results are the same in every time zone.
const CURRENT_TIME = '2026-06-15T12:00:00';

it.each([
  ['2026-06-15T12:05:00', 'now'],
  ['2026-06-15T11:59:01', 'now'],
  ['2026-06-15T11:59:00', '1m'],
  ['2026-06-15T11:00:01', '59m'],
  ['2026-06-15T11:00:00', '1h'],
  ['2026-06-14T12:00:01', '23h'],
  ['2026-06-14T12:00:00', '1d'],
  ['2026-06-08T12:00:01', '6d'],
  ['2026-06-08T12:00:00', 'Jun 8'],
  ['2025-12-31T12:00:00', 'Dec 31, 2025'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, CURRENT_TIME)).toBe(expectedText);
});
