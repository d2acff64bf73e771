// Creates the databases for development, tests and benchmarks on a running PostgreSQL server.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/atogaki';
const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SEQUELIZE_CLI_PATH = createRequire(import.meta.url).resolve('sequelize-cli/lib/sequelize');

/** Returns the development database's URL, or with `nameSuffix` that of a database beside it. */
export const getDatabaseUrl = (nameSuffix = '') => {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
};

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const queryMaintenanceDatabase = async (databaseUrl, sql, values) => {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new pg.Client(url.href);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://<user>:<password>@<host>:<port>/atogaki`,
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

export const runSequelizeCli = (databaseUrl, command) =>
  promisify(execFile)(
    process.execPath,
    [SEQUELIZE_CLI_PATH, command, '--config', 'sequelize.config.cjs'],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );

/** Creates the database if it is missing, and runs the pending migrations. */
export const prepareDatabase = async (databaseUrl) => {
  const name = getDatabaseName(databaseUrl);
  const existsQuery = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await queryMaintenanceDatabase(databaseUrl, existsQuery, [name]);
  if (rowCount === 0) {
    const sql = `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`;
    await queryMaintenanceDatabase(databaseUrl, sql);
  }
  await runSequelizeCli(databaseUrl, 'db:migrate');
};

export const dropDatabase = (databaseUrl) => {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const sql = `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`;
  return queryMaintenanceDatabase(databaseUrl, sql);
};

export const recreateDatabase = async (databaseUrl) => {
  await dropDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
};

/** Foreign keys cascade from these tables to all others. */
export const deleteAllRows = async (database) => {
  await database.sequelize.query('DELETE FROM users; DELETE FROM manga; DELETE FROM rate_limits');
};
