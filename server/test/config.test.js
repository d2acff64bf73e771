import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://localhost/atogaki';

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' })).toEqual({
      databaseUrl: DATABASE_URL,
      port: 3000,
      trustProxy: 0,
      signupRateLimit: 100,
      writeRateLimit: 300,
    });
  });

  it.each([
    ['PORT', '8080', { port: 8080 }],
    ['SIGNUP_RATE_LIMIT', '5', { signupRateLimit: 5 }],
    ['WRITE_RATE_LIMIT', '7', { writeRateLimit: 7 }],
    ['TRUST_PROXY', '2', { trustProxy: 2 }],
    ['TRUST_PROXY', 'loopback', { trustProxy: 'loopback' }],
  ])('reads %s=%s', (name, value, expected) => {
    expect(parseConfig({ DATABASE_URL, [name]: value })).toMatchObject(expected);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['SIGNUP_RATE_LIMIT', '0'],
    ['WRITE_RATE_LIMIT', '1.5'],
    ['TRUST_PROXY', 'true'],
  ])('names the variable and the value for %s=%s', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^${name} .* received "${value}"`),
    );
  });

  it.each([undefined, 'mysql://localhost/atogaki'])('refuses DATABASE_URL=%s', (value) => {
    expect(() => parseConfig({ DATABASE_URL: value })).toThrow(/^DATABASE_URL must be/);
  });
});
