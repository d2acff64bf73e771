import { StyleSheet } from 'react-native';
import SearchField from '../../../components/form/SearchField';
import ConfirmationSheet from '../../../components/overlays/ConfirmationSheet';
import PagedList from '../../../components/PagedList';
import SectionLabel from '../../../components/SectionLabel';
import CardListSkeleton from '../../../components/states/CardListSkeleton';
import EmptyState from '../../../components/states/EmptyState';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSearchText } from '../../../hooks/useSearchText';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { spacing } from '../../../styles/theme';
import ModerationCard from './ModerationCard';
import ModerationMenuSheet from './ModerationMenuSheet';
import { useModerationActions } from './useModerationActions';
import { useModerationList } from './useModerationList';

const getSectionLabel = (review) => (review.reports.length > 0 ? 'Reported' : 'Newest');

/** `onChange` runs after an action that may change the number of reported reviews. */
const ModerationSection = ({ onChange }) => {
  const { moderation, showToast } = useServices();
  const [searchText, setTypedText] = useSearchText();
  const list = useModerationList(searchText);
  const getActions = useModerationActions(onChange);
  const menuSheet = useSheet();
  const actionSheet = useSheet();

  const dismissReportsAction = useAsyncAction(
    async (review) => {
      await moderation.dismissReports(review.id);
      showToast({ message: 'Reports dismissed' });
      list.reloadUnreported();
      onChange();
    },
    { showsErrorToast: true },
  );

  const renderItem = ({ item: review, index }) => {
    const label = getSectionLabel(review);
    const startsSection = index === 0 || label !== getSectionLabel(list.items[index - 1]);
    return (
      <>
        {startsSection && <SectionLabel label={label} style={styles.label} />}
        <ModerationCard
          review={review}
          onDelete={() => actionSheet.open(getActions(review).deleteReview)}
          onBan={() => actionSheet.open(getActions(review).banUser)}
          onDismiss={() => dismissReportsAction.run(review)}
          onOpenMenu={menuSheet.open}
        />
      </>
    );
  };

  return (
    <>
      <SearchField placeholder="Nickname, account ID or text" onChangeText={setTypedText} />
      <PagedList
        list={list}
        renderItem={renderItem}
        skeleton={<CardListSkeleton hasCovers />}
        emptyState={
          <EmptyState
            isCompact
            icon="comment-search-outline"
            title={searchText === '' ? 'No reviews yet.' : 'No reviews match.'}
            message="Reported reviews come first here, then the newest."
          />
        }
      />
      <ModerationMenuSheet sheet={menuSheet} getActions={getActions} />
      <ConfirmationSheet sheet={actionSheet} {...actionSheet.subject} />
    </>
  );
};

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginBottom: spacing.md },
});

export default ModerationSection;
