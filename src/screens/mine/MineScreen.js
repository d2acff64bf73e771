import { useState } from 'react';
import AddButton from '../../components/AddButton';
import ChipGroup from '../../components/ChipGroup';
import SearchField from '../../components/form/SearchField';
import IconButton from '../../components/IconButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import { formatCount } from '../../utils/text';
import EmptyReadList from './EmptyReadList';
import ReadListGrid from './ReadListGrid';
import { useFilteredReadList } from './useFilteredReadList';

const FILTER_LABELS = { all: 'All', reviewed: 'Reviewed', unreviewed: 'No review' };

const NO_MATCHES = (
  <EmptyState
    isCompact
    icon="book-search-outline"
    title="No titles match."
    message="Try another filter, or tap Add to list a new one."
  />
);

const MineScreen = () => {
  const [filter, setFilter] = useState('all');
  const [filterText, setFilterText] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { entriesByFilter, hasEntries } = useFilteredReadList(filterText);

  const toggleSearch = () => {
    setFilterText('');
    setIsSearchOpen(!isSearchOpen);
  };

  const filterOptions = Object.entries(FILTER_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${formatCount(entriesByFilter[value].length)}`,
  }));

  return (
    <Screen>
      <Header title="Mine">
        {(hasEntries || isSearchOpen) && (
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={isSearchOpen ? 'Close search' : 'Search my list'}
            onPress={toggleSearch}
          />
        )}
        <AddButton />
      </Header>
      {isSearchOpen && (
        <SearchField autoFocus placeholder="Find in my list" onChangeText={setFilterText} />
      )}
      {hasEntries && (
        <ChipGroup options={filterOptions} selectedValue={filter} onSelect={setFilter} />
      )}
      <ReadListGrid
        key={filter}
        entries={entriesByFilter[filter]}
        emptyState={hasEntries ? NO_MATCHES : <EmptyReadList />}
      />
    </Screen>
  );
};

export default MineScreen;
