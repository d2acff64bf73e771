import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import MenuRow from '../../components/MenuRow';
import CardListSkeleton from '../../components/states/CardListSkeleton';
import RetryNotice from '../../components/states/RetryNotice';
import { useIsOnline } from '../../hooks/useStores';
import TitleRequestRow from '../titleRequests/TitleRequestRow';

const MAX_ROW_COUNT = 5;
const EMPTY_MESSAGE =
  "No requests yet. If a search doesn't find your manga, you can ask us to add it.";
const NOT_LOADED_MESSAGE = "Your requests appear here when you're online.";

const MyRequestsSection = ({ list }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const renderContent = () => {
    const hasLoaded = list.pageCount > 0;
    if (!hasLoaded && isOnline) {
      return list.status === 'failed' ? (
        <RetryNotice onRetry={list.loadFirstPage} />
      ) : (
        <CardListSkeleton count={1} />
      );
    }
    if (list.items.length === 0) {
      return (
        <Card>
          <AppText variant="bodySmall" color="textMuted">
            {hasLoaded ? EMPTY_MESSAGE : NOT_LOADED_MESSAGE}
          </AppText>
        </Card>
      );
    }
    return (
      <Card hasRows>
        {list.items.slice(0, MAX_ROW_COUNT).map((request) => (
          <TitleRequestRow key={request.id} request={request} />
        ))}
        {list.items.length > MAX_ROW_COUNT && (
          <MenuRow
            hasChevron
            icon="format-list-bulleted"
            label="All requests"
            onPress={() => navigation.navigate('MyRequests')}
          />
        )}
      </Card>
    );
  };

  return <Section label="My requests">{renderContent()}</Section>;
};

export default MyRequestsSection;
