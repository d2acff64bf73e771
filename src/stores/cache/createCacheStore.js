import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import logger from '../../utils/logger';
import { STORAGE_VERSION } from '../createPersistedStore';
import { CACHE_SECTIONS } from './cacheSections';
import { EMPTY_CACHE } from './emptyCache';

// The server has all of this data, so a section that cannot be restored is discarded.
const restoreSection = (storage, cache, section) => {
  const json = storage.getItem(section.key);
  if (json === null) {
    return cache;
  }
  try {
    const { version, state } = JSON.parse(json);
    if (version !== STORAGE_VERSION) {
      throw new Error(`version must be ${STORAGE_VERSION}, received ${version}`);
    }
    return section.restore(cache, state);
  } catch (error) {
    logger.info(`Discarded stored "${section.key}": ${error.message}`);
    storage.removeItem(section.key);
    return cache;
  }
};

const saveSection = (storage, cache, section) => {
  const state = section.serialize(cache);
  if (state === null) {
    storage.removeItem(section.key);
  } else {
    storage.setItem(section.key, JSON.stringify({ version: STORAGE_VERSION, state }));
  }
};

export const createCacheStore = (storage) => {
  const restoredCache = CACHE_SECTIONS.reduce(
    (cache, section) => restoreSection(storage, cache, section),
    EMPTY_CACHE,
  );
  const store = createStore(() => restoredCache);

  for (const section of CACHE_SECTIONS) {
    let savedDependencies = section.getDependencies(restoredCache);
    store.subscribe((cache) => {
      const dependencies = section.getDependencies(cache);
      if (!shallow(dependencies, savedDependencies)) {
        savedDependencies = dependencies;
        saveSection(storage, cache, section);
      }
    });
  }
  return store;
};
