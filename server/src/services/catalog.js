import { UniqueConstraintError } from 'sequelize';
import { createNotFoundError, RequestError } from '../errors.js';
import { replaceSearchTerms } from '../search/searchTerms.js';
import { getIdentityKey } from '../utils/text.js';

/** Adds the two attributes that identify a manga. */
export const addIdentityKeys = (fields) => ({
  ...fields,
  titleLower: getIdentityKey(fields.title),
  authorLower: getIdentityKey(fields.author),
});

export const getManga = (database, mangaId, findOptions) =>
  database.Manga.findByPk(mangaId, {
    ...findOptions,
    rejectOnEmpty: createNotFoundError('manga', mangaId),
  });

const saveManga = async (database, manga, fields, transaction) => {
  try {
    await manga.set(addIdentityKeys(fields)).save({ transaction });
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      const message = `The catalog already has title "${fields.title}" by author "${fields.author}"`;
      throw new RequestError(409, 'duplicate_manga', message);
    }
    throw error;
  }
  await replaceSearchTerms(database, [manga], transaction);
  return manga;
};

export const insertManga = (database, fields, transaction) =>
  saveManga(database, database.Manga.build(), fields, transaction);

export const createManga = (database, fields) =>
  database.sequelize.transaction((transaction) => insertManga(database, fields, transaction));

export const updateManga = (database, mangaId, fields) =>
  database.sequelize.transaction(async (transaction) => {
    const manga = await getManga(database, mangaId, { lock: true, transaction });
    return saveManga(database, manga, fields, transaction);
  });

export const deleteManga = (database, mangaId) =>
  database.sequelize.transaction(async (transaction) => {
    const manga = await getManga(database, mangaId, { lock: true, transaction });
    if (manga.readerCount > 0) {
      const message = `Manga "${mangaId}" has readerCount ${manga.readerCount}`;
      throw new RequestError(409, 'manga_has_readers', message);
    }
    await manga.destroy({ transaction });
  });
