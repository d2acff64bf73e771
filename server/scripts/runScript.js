import { parseConfig } from '../src/config.js';
import { createDatabase } from '../src/database/createDatabase.js';

/** Runs `main(database)`. A failure prints its message and sets exit status 1. */
export const runScript = async (main) => {
  let database;
  try {
    database = createDatabase(parseConfig(process.env).databaseUrl);
    await main(database);
  } catch (error) {
    console.error(error.message || error.name);
    process.exitCode = 1;
  } finally {
    await database?.sequelize.close();
  }
};
