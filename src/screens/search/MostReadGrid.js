import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import CoverTile from '../../components/manga/CoverTile';
import PagedList from '../../components/PagedList';
import SectionLabel from '../../components/SectionLabel';
import EmptyState from '../../components/states/EmptyState';
import GridSkeleton from '../../components/states/GridSkeleton';
import { READ_BADGE } from '../../constants/badges';
import { MOST_READ_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useReadMangaIds } from '../../hooks/useReadEntries';
import { spacing } from '../../styles/theme';

const SEARCH_PROMPT = (
  <EmptyState
    isCompact
    icon="book-search-outline"
    title="What have you read?"
    message="Search by its English or Japanese title, or by its author."
  />
);

const MostReadGrid = ({ onSelect, onRequestTitle }) => {
  const list = usePagedList(MOST_READ_LIST);
  const readMangaIds = useReadMangaIds();

  // In a larger catalog, titles with no readers would be an arbitrary sample.
  const isWholeCatalog = list.items.length < MOST_READ_LIST.query.limit;
  const items = isWholeCatalog ? list.items : list.items.filter((manga) => manga.readerCount > 0);
  const label = isWholeCatalog ? 'In the catalog' : 'Most read';

  const renderItem = ({ item: { id } }) => (
    <CoverTile
      mangaId={id}
      badge={readMangaIds.has(id) ? READ_BADGE : undefined}
      onPress={onSelect}
    />
  );

  const emptyCatalog = (
    <EmptyState
      isCompact
      icon="bookshelf"
      title="The catalog is empty."
      message="Tell us what you've read and we'll add it."
    >
      <Button label="Request a title" onPress={onRequestTitle} />
    </EmptyState>
  );

  return (
    <PagedList
      isGrid
      list={list}
      items={items}
      renderItem={renderItem}
      header={items.length > 0 && <SectionLabel label={label} style={styles.label} />}
      skeleton={<GridSkeleton />}
      emptyState={isWholeCatalog ? emptyCatalog : SEARCH_PROMPT}
    />
  );
};

const styles = StyleSheet.create({
  label: { marginVertical: spacing.xs, paddingBottom: spacing.sm },
});

export default MostReadGrid;
