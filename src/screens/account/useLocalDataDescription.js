import { compact, uniq } from 'es-toolkit';
import { useReadEntries } from '../../hooks/useReadEntries';
import { useDraftsStore, usePendingWritesStore } from '../../hooks/useStores';
import { formatQuantity } from '../../utils/text';

/** Names what a switch to another account would leave behind. Returns '' if there is nothing. */
export const useLocalDataDescription = () => {
  const entryCount = useReadEntries().length;
  const drafts = useDraftsStore((state) => Object.values(state.draftsByMangaId));
  const textWrites = usePendingWritesStore((state) => state.writes.filter((write) => write.text));
  const unsentTitles = uniq([...textWrites, ...drafts].map(({ manga }) => manga.title));

  return compact([
    entryCount > 0 && `your list of ${formatQuantity(entryCount, 'title')}`,
    unsentTitles.length > 0 && `unsent text for ${unsentTitles.join(', ')}`,
  ]).join(' and ');
};
