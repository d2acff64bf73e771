import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';
import { preparingDriver } from './preparedStatements.js';

export const CONNECTION_TIMEOUT_MS = 3000;
const POOL_ACQUIRE_TIMEOUT_MS = 8000;
const POOL_SIZE = 10;

/** Returns the Sequelize instance and its models. No connection opens before the first query. */
export const createDatabase = (databaseUrl, { queryTimeoutMs } = {}) => {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, updatedAt: false },
    pool: { max: POOL_SIZE, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    dialectModule: preparingDriver,
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
      keepAlive: true,
    },
  });
  return { sequelize, ...defineModels(sequelize) };
};
