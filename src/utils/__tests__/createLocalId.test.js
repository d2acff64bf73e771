import { createLocalId } from '../createLocalId';

it('returns distinct ids within one millisecond', () => {
  const ids = Array.from({ length: 1000 }, createLocalId);

  expect(new Set(ids).size).toBe(1000);
});
