import { ConnectionError } from 'sequelize';
import { parseConfig } from '../src/config.js';
import { createDatabase } from '../src/database/createDatabase.js';

const describeError = (error) =>
  error instanceof ConnectionError
    ? `Cannot connect to the database at DATABASE_URL: ${error.message || error.original.code}`
    : error.message;

/** Runs `main(database)`. A failure prints its message and sets exit status 1. */
export const runScript = async (main) => {
  let database;
  try {
    database = createDatabase(parseConfig(process.env).databaseUrl);
    await main(database);
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  } finally {
    await database?.sequelize.close();
  }
};
