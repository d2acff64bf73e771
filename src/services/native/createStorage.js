import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

const PADDING_KEY = 'padding';
const MAX_PAGE_BYTES = 16_384;

// MMKV appends each write, so replaced values stay in its file. trim() skips a file of one memory
// page and leaves old bytes after the compacted data; the padding forces it and overwrites them.
const eraseReplacedValues = (mmkv) => {
  mmkv.set(PADDING_KEY, ' '.repeat(mmkv.byteSize + MAX_PAGE_BYTES));
  mmkv.trim();
  mmkv.remove(PADDING_KEY);
  mmkv.trim();
};

/** Removed and replaced values are erased from the file when the app moves to the background. */
export const createStorage = () => {
  const mmkv = createMMKV();

  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      eraseReplacedValues(mmkv);
    }
  });

  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
};
