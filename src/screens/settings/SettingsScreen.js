import Card from '../../components/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import CardListSkeleton from '../../components/states/CardListSkeleton';
import RetryNotice from '../../components/states/RetryNotice';
import { OWN_REQUEST_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useRefocusListener } from '../../hooks/useRefocusListener';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useCacheStore } from '../../hooks/useStores';
import { useTabReselect } from '../../hooks/useTabReselect';
import AboutSection from './AboutSection';
import AccountSection from './AccountSection';
import AdminEntry from './AdminEntry';
import MyRequestsSection from './MyRequestsSection';
import NicknameCard from './NicknameCard';
import NotificationToggle from './NotificationToggle';

const SettingsScreen = () => {
  const { account } = useServices();
  const me = useCacheStore((cache) => cache.me);
  const meRequest = useRequest(account.loadMe);
  const requestList = usePagedList(OWN_REQUEST_LIST);

  const reloadScreen = () => Promise.all([meRequest.reloadData(), requestList.loadFirstPage()]);
  const scrollRef = useTabReselect(reloadScreen);
  useRefocusListener(reloadScreen);

  const renderProfile = () => {
    if (!me) {
      return meRequest.error ? (
        <RetryNotice onRetry={reloadScreen} />
      ) : (
        <CardListSkeleton count={1} />
      );
    }
    return (
      <>
        <NicknameCard key={me.nickname} savedNickname={me.nickname} />
        <Card hasRows>
          <NotificationToggle notifyLikes={me.notifyLikes} />
          {me.role === 'operator' && <AdminEntry />}
        </Card>
        <MyRequestsSection list={requestList} />
      </>
    );
  };

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollContent ref={scrollRef} refreshControl={useRefreshControl(reloadScreen)}>
        {renderProfile()}
        <AccountSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
