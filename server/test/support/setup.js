import { beforeEach } from 'vitest';
import { deleteAllRows } from '../../dev/databases.js';
import { database } from './database.js';

beforeEach(() => deleteAllRows(database));
