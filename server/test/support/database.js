import { getDatabaseUrl } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';

export const TEST_DATABASE_URL = getDatabaseUrl('_server_test');

export const database = createDatabase(TEST_DATABASE_URL);
