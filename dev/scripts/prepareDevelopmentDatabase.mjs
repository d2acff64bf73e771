import { getDatabaseUrl, prepareDatabase } from '../../server/dev/databases.js';

/** Creates and migrates the development database and returns its URL, or prints why not and exits. */
export const prepareDevelopmentDatabase = async () => {
  try {
    const databaseUrl = getDatabaseUrl();
    await prepareDatabase(databaseUrl);
    return databaseUrl;
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
