import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  dropDatabase,
  getDatabaseUrl,
  recreateDatabase,
  runSequelizeCli,
} from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';

const DATABASE_URL = getDatabaseUrl('_migration_test');

let sequelize;

beforeEach(async () => {
  await recreateDatabase(DATABASE_URL);
  ({ sequelize } = createDatabase(DATABASE_URL));
  onTestFinished(async () => {
    await sequelize.close();
    await dropDatabase(DATABASE_URL);
  });
});

const listTables = async () => (await sequelize.getQueryInterface().showAllTables()).sort();

describe('the migrations', () => {
  it('create an empty table with the columns of each model', async () => {
    const models = Object.values(sequelize.models);

    const rowsByModel = await Promise.all(models.map((model) => model.unscoped().findAll()));

    expect(rowsByModel.flat()).toEqual([]);
  });

  it('run up, down and up', async () => {
    const originalTables = await listTables();

    await runSequelizeCli(DATABASE_URL, 'db:migrate:undo:all');
    const tablesAfterUndo = await listTables();
    await runSequelizeCli(DATABASE_URL, 'db:migrate');

    expect(tablesAfterUndo).toEqual(['SequelizeMeta']);
    expect(await listTables()).toEqual(originalTables);
  });
});
