import { dropDatabase, recreateDatabase } from '../../dev/databases.js';
import { TEST_DATABASE_URL } from './database.js';

export const setup = () => recreateDatabase(TEST_DATABASE_URL);

export const teardown = () => dropDatabase(TEST_DATABASE_URL);
