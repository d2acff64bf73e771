import { useState } from 'react';
import AddButton from '../../components/AddButton';
import ChipGroup from '../../components/ChipGroup';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { FEED_LIST } from '../../constants/lists';
import { useCacheStore, useIsOnline } from '../../hooks/useStores';
import { getList } from '../../stores/cache/listUpdates';
import Feed from './Feed';
import NotificationBell from './NotificationBell';

const FILTER_OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'read', label: "Titles I've read" },
];

const selectHasNothingToFilter = (cache) => {
  const { items, status, pageCount } = getList(cache, FEED_LIST.key);
  return items.length === 0 && (pageCount > 0 || status === 'failed');
};

const PublicScreen = () => {
  const [filter, setFilter] = useState('all');
  const isOnline = useIsOnline();
  const hasNothingToFilter = useCacheStore(selectHasNothingToFilter);
  // The server applies the filter, so offline it can only be turned off.
  const showsFilter = filter !== 'all' || (isOnline && !hasNothingToFilter);

  return (
    <Screen>
      <Header title="Public">
        <NotificationBell />
        <AddButton />
      </Header>
      {showsFilter && (
        <ChipGroup options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
      )}
      <Feed key={filter} isReadTitlesOnly={filter === 'read'} />
    </Screen>
  );
};

export default PublicScreen;
