import { useCallback } from 'react';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import StackHeader from '../../components/layout/StackHeader';
import EmptyState from '../../components/states/EmptyState';
import { useSearchText } from '../../hooks/useSearchText';
import { useIsOnline } from '../../hooks/useStores';
import MostReadGrid from './MostReadGrid';
import SearchResults from './SearchResults';

const SearchScreen = ({ navigation }) => {
  const [searchText, setTypedText] = useSearchText();
  const isOnline = useIsOnline();

  const openCompose = useCallback(
    (mangaId) => navigation.navigate('Compose', { mangaId }),
    [navigation],
  );
  const openTitleRequest = () => navigation.navigate('TitleRequest', { title: searchText });

  const renderBody = () => {
    if (!isOnline) {
      return (
        <ScrollContent>
          <EmptyState
            isCompact
            icon="cloud-off-outline"
            title="Search needs a connection."
            message="It picks up by itself when you're back online."
          />
        </ScrollContent>
      );
    }
    if (searchText === '') {
      return <MostReadGrid onSelect={openCompose} onRequestTitle={openTitleRequest} />;
    }
    return (
      <SearchResults
        searchText={searchText}
        onSelect={openCompose}
        onRequestTitle={openTitleRequest}
      />
    );
  };

  return (
    <Screen avoidsKeyboard>
      <StackHeader isModal title="Add a manga" />
      <SearchField autoFocus placeholder="Title or author" onChangeText={setTypedText} />
      {renderBody()}
    </Screen>
  );
};

export default SearchScreen;
