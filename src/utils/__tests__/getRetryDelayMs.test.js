import { getRetryDelayMs } from '../getRetryDelayMs';

it('doubles from 1 s', () => {
  expect([1, 2, 3, 4, 5].map(getRetryDelayMs)).toEqual([1000, 2000, 4000, 8000, 16_000]);
});

it('is at most 30 s', () => {
  expect([6, 5000].map(getRetryDelayMs)).toEqual([30_000, 30_000]);
});
