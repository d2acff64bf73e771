const MAX_PORT = 65535;
const MAX_RATE_LIMIT = 1_000_000_000;

const parseInteger = (env, name, { defaultValue, maximum }) => {
  const value = Number(env[name] || defaultValue);
  if (!Number.isInteger(value) || value < 1 || value > maximum) {
    throw new Error(`${name} must be an integer from 1 to ${maximum}, received "${env[name]}"`);
  }
  return value;
};

/** Returns Express's "trust proxy" setting: a hop count, or a list of addresses and subnets. */
const parseTrustProxy = (value = '') => {
  if (value === 'true' || value === 'false') {
    throw new Error(`TRUST_PROXY must be a proxy count or an address list, received "${value}"`);
  }
  return /^\d*$/.test(value) ? Number(value) : value;
};

export const parseConfig = (env) => {
  if (!/^postgres(ql)?:\/\//.test(env.DATABASE_URL)) {
    throw new Error('DATABASE_URL must be set to postgres://<user>:<password>@<host>/<database>');
  }
  return {
    databaseUrl: env.DATABASE_URL,
    port: parseInteger(env, 'PORT', { defaultValue: 3000, maximum: MAX_PORT }),
    trustProxy: parseTrustProxy(env.TRUST_PROXY),
    signupRateLimit: parseInteger(env, 'SIGNUP_RATE_LIMIT', {
      defaultValue: 100,
      maximum: MAX_RATE_LIMIT,
    }),
    writeRateLimit: parseInteger(env, 'WRITE_RATE_LIMIT', {
      defaultValue: 300,
      maximum: MAX_RATE_LIMIT,
    }),
  };
};
