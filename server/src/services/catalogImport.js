import { randomUUID } from 'node:crypto';
import { chunk, isEqual } from 'es-toolkit';
import { lockRows } from '../database/locks.js';
import { replaceSearchTerms } from '../search/searchTerms.js';
import { addIdentityKeys } from './catalog.js';

const BATCH_SIZE = 1000;

const getMangaKey = ({ titleLower, authorLower }) => JSON.stringify([titleLower, authorLower]);

/** Merges rows with the same title and author; a later row's cells override an earlier row's. */
const mergeDuplicateRows = (rows) => {
  const rowsByKey = new Map();
  for (const row of rows.map(addIdentityKeys)) {
    const key = getMangaKey(row);
    rowsByKey.set(key, { ...rowsByKey.get(key), ...row });
  }
  return [...rowsByKey.values()];
};

const planImport = (rows, catalog) => {
  const catalogByKey = new Map(catalog.map((manga) => [getMangaKey(manga), manga]));
  const plan = { added: [], updated: [], unchanged: [] };
  for (const row of mergeDuplicateRows(rows)) {
    const storedManga = catalogByKey.get(getMangaKey(row));
    if (!storedManga) {
      plan.added.push({ id: randomUUID(), keywords: [], ...row });
    } else if (isEqual({ ...storedManga, ...row }, storedManga)) {
      plan.unchanged.push(storedManga);
    } else {
      plan.updated.push({ ...storedManga, ...row });
    }
  }
  return plan;
};

const applyPlan = (database, { added, updated }, onProgress) =>
  database.sequelize.transaction(async (transaction) => {
    await lockRows(database.Manga, { id: updated.map((manga) => manga.id) }, transaction);
    const changedManga = [...added, ...updated];
    let savedCount = 0;
    for (const batch of chunk(changedManga, BATCH_SIZE)) {
      await database.Manga.bulkCreate(batch, {
        updateOnDuplicate: ['title', 'author', 'coverUrl', 'keywords'],
        returning: false,
        transaction,
      });
      await replaceSearchTerms(database, batch, transaction);
      savedCount += batch.length;
      onProgress?.({ savedCount, totalCount: changedManga.length });
    }
  });

/** Adds and updates manga in one transaction. A field that a row omits keeps its stored value. */
export const importCatalog = async (database, rows, { isDryRun = false, onProgress } = {}) => {
  const plan = planImport(rows, await database.Manga.findAll({ raw: true }));
  if (!isDryRun) {
    await applyPlan(database, plan, onProgress);
    // Search plans depend on current statistics, and autovacuum can take minutes to update them.
    await database.sequelize.query('VACUUM ANALYZE manga, search_terms');
  }
  return {
    addedCount: plan.added.length,
    updatedCount: plan.updated.length,
    unchangedCount: plan.unchanged.length,
  };
};
