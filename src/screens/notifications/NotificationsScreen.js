import { StyleSheet } from 'react-native';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import PagedList from '../../components/PagedList';
import SectionLabel from '../../components/SectionLabel';
import EmptyState from '../../components/states/EmptyState';
import RowListSkeleton from '../../components/states/RowListSkeleton';
import { spacing } from '../../styles/theme';
import NotificationRow from './NotificationRow';
import { useNotifications } from './useNotifications';

const NotificationsScreen = () => {
  const { list, recordVisibleRows } = useNotifications();

  const renderItem = ({ item, index }) => (
    <>
      {item.isNew !== list.items[index - 1]?.isNew && (
        <SectionLabel label={item.isNew ? 'New' : 'Earlier'} style={styles.label} />
      )}
      <NotificationRow notification={item} />
    </>
  );

  return (
    <Screen>
      <StackHeader title="Notifications" />
      <PagedList
        list={list}
        renderItem={renderItem}
        onViewableItemsChanged={recordVisibleRows}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No likes yet."
            message="When someone likes one of your reviews, you'll see it here."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginBottom: spacing.md },
});

export default NotificationsScreen;
