import { useMemo } from 'react';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import SentenceLink from '../../components/SentenceLink';
import EmptyState from '../../components/states/EmptyState';
import RowListSkeleton from '../../components/states/RowListSkeleton';
import { defineSearchList } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { truncateText } from '../../utils/text';
import SearchResultRow from './SearchResultRow';

const MAX_QUOTED_LENGTH = 40;

const SearchResults = ({ searchText, onSelect, onRequestTitle }) => {
  const definition = useMemo(() => defineSearchList(searchText), [searchText]);
  const list = usePagedList(definition, { clearsOnUnmount: true });
  const loadedText = list.query?.q ?? '';

  return (
    <PagedList
      // New results start at the top.
      key={loadedText}
      list={list}
      renderItem={({ item }) => <SearchResultRow manga={item} onSelect={onSelect} />}
      footer={
        <SentenceLink prefix="Not here?" label="Request this title" onPress={onRequestTitle} />
      }
      skeleton={<RowListSkeleton />}
      emptyState={
        <EmptyState
          isCompact
          icon="book-search-outline"
          title="Not found"
          message={`“${truncateText(loadedText, MAX_QUOTED_LENGTH)}” isn't in the catalog yet.`}
        >
          <Button label="Request this title" onPress={onRequestTitle} />
        </EmptyState>
      }
    />
  );
};

export default SearchResults;
