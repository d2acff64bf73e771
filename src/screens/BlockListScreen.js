import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import Screen from '../components/layout/Screen';
import StackHeader from '../components/layout/StackHeader';
import PagedList from '../components/PagedList';
import Byline from '../components/review/Byline';
import CardListSkeleton from '../components/states/CardListSkeleton';
import EmptyState from '../components/states/EmptyState';
import { BLOCK_LIST } from '../constants/lists';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePagedList } from '../hooks/usePagedList';
import { useServices } from '../hooks/useServices';
import { spacing } from '../styles/theme';

const BlockListScreen = () => {
  const { safety, showToast } = useServices();
  const list = usePagedList(BLOCK_LIST, { clearsOnUnmount: true });

  const removeBlockAction = useAsyncAction(
    async (block) => {
      await safety.removeBlock(block.id);
      showToast({ message: `Unblocked ${block.nickname}` });
    },
    { showsErrorToast: true },
  );

  const renderItem = ({ item: block }) => (
    <Card style={styles.card}>
      <Byline nickname={block.nickname} timestamp={block.createdAt}>
        <Button
          variant="text"
          label="Unblock"
          aria-label={`Unblock ${block.nickname}`}
          onPress={() => removeBlockAction.run(block)}
        />
      </Byline>
    </Card>
  );

  return (
    <Screen>
      <StackHeader title="Blocked readers" />
      <PagedList
        list={list}
        renderItem={renderItem}
        skeleton={<CardListSkeleton count={2} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title="You haven't blocked anyone."
            message="To block someone, open the menu on one of their reviews."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});

export default BlockListScreen;
