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
import { useReadEntries } from '../../hooks/useReadEntries';
import { spacing } from '../../styles/theme';

const MostReadGrid = ({ onSelect, onRequestTitle }) => {
  const list = usePagedList(MOST_READ_LIST);
  const readEntries = useReadEntries();

  const renderItem = ({ item: manga }) => {
    const isRead = readEntries.some((entry) => entry.mangaId === manga.id);
    return (
      <CoverTile mangaId={manga.id} badge={isRead ? READ_BADGE : undefined} onPress={onSelect} />
    );
  };

  return (
    <PagedList
      isGrid
      list={list}
      renderItem={renderItem}
      header={list.items.length > 0 && <SectionLabel label="Most read" style={styles.label} />}
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          isCompact
          icon="bookshelf"
          title="The catalog is empty."
          message="Tell us what you've read and we'll add it."
        >
          <Button label="Request a title" onPress={onRequestTitle} />
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  label: { marginVertical: spacing.xs, paddingBottom: spacing.sm },
});

export default MostReadGrid;
