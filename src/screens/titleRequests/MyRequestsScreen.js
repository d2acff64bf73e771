import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import PagedList from '../../components/PagedList';
import { OWN_REQUEST_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import TitleRequestRow from './TitleRequestRow';

const renderItem = ({ item }) => <TitleRequestRow request={item} />;

/** Settings links here only after it has loaded more requests than it shows. */
const MyRequestsScreen = () => (
  <Screen>
    <StackHeader title="My requests" />
    <PagedList list={usePagedList(OWN_REQUEST_LIST)} renderItem={renderItem} />
  </Screen>
);

export default MyRequestsScreen;
