import { deburr, partition } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useReadEntries } from '../../hooks/useReadEntries';
import { useCacheStore } from '../../hooks/useStores';

// Phone keyboards type curly quotes where catalogs have straight ones.
const QUOTES = /['"‘’“”]/g;

const foldText = (text) => deburr(text.normalize('NFKC')).toLowerCase().replace(QUOTES, '');

/** Returns the read entries whose title or author has every word of `filterText`, by review state. */
export const useFilteredReadList = (filterText) => {
  const entries = useReadEntries();
  const deferredText = useDeferredValue(filterText.trim());
  const isFiltering = deferredText !== '';
  const mangaById = useCacheStore((cache) => (isFiltering ? cache.mangaById : null));

  // Folded once for each list, not on each keystroke.
  const searchTexts = useMemo(
    () =>
      mangaById &&
      entries.map(({ mangaId }) =>
        foldText(`${mangaById[mangaId].title} ${mangaById[mangaId].author}`).replace(/\s/g, ''),
      ),
    [entries, mangaById],
  );

  const entriesByFilter = useMemo(() => {
    const words = foldText(deferredText).split(/\s+/);
    const all = searchTexts
      ? entries.filter((entry, index) => words.every((word) => searchTexts[index].includes(word)))
      : entries;
    const [reviewed, unreviewed] = partition(all, (entry) => entry.review);
    return { all, reviewed, unreviewed };
  }, [entries, searchTexts, deferredText]);

  return { entriesByFilter, hasEntries: entries.length > 0 };
};
