import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SearchField from '../../../components/form/SearchField';
import Icon from '../../../components/Icon';
import MangaRow from '../../../components/manga/MangaRow';
import PagedList from '../../../components/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import RowListSkeleton from '../../../components/states/RowListSkeleton';
import { defineSearchList, PAGE_SIZE } from '../../../constants/lists';
import { usePagedList } from '../../../hooks/usePagedList';
import { useRefocusListener } from '../../../hooks/useRefocusListener';
import { useSearchText } from '../../../hooks/useSearchText';
import { spacing } from '../../../styles/theme';

const CatalogSection = () => {
  const navigation = useNavigation();
  const [searchText, setTypedText] = useSearchText();
  const definition = useMemo(() => defineSearchList(searchText), [searchText]);
  const list = usePagedList(definition, { clearsOnUnmount: true });
  useRefocusListener(list.loadFirstPage);

  const renderItem = ({ item: manga }) => (
    <MangaRow
      manga={manga}
      onPress={() => navigation.navigate('EditManga', { mangaId: manga.id })}
      style={styles.row}
    >
      <Icon name="pencil-outline" color="textMuted" />
    </MangaRow>
  );

  return (
    <>
      <SearchField placeholder="Search the catalog" onChangeText={setTypedText} />
      <PagedList
        list={list}
        renderItem={renderItem}
        footer={
          list.items.length === PAGE_SIZE && (
            <AppText variant="caption" color="textMuted" isCentered>
              These are the first {PAGE_SIZE}. Search to find any other title.
            </AppText>
          )
        }
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            isCompact
            icon="bookshelf"
            title={searchText === '' ? 'The catalog is empty.' : 'Not found'}
            message="Readers can list and review a title once it's added."
          >
            <Button
              icon="plus"
              label="Add a title"
              onPress={() => navigation.navigate('NewManga', { title: searchText })}
            />
          </EmptyState>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
});

export default CatalogSection;
