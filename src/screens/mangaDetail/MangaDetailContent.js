import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import PagedList from '../../components/PagedList';
import ReviewCard from '../../components/review/ReviewCard';
import ReviewMenuSheet from '../../components/review/ReviewMenuSheet';
import CardListSkeleton from '../../components/states/CardListSkeleton';
import EmptyState from '../../components/states/EmptyState';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../styles/theme';
import DraftNotice from './DraftNotice';
import HeaderBackground from './HeaderBackground';
import MangaMenuSheet from './MangaMenuSheet';
import MangaSummary from './MangaSummary';
import OwnReviewSection from './OwnReviewSection';
import ReadItPrompt from './ReadItPrompt';

// The scroll offset at which the summary's title has left the screen.
const TITLE_HIDDEN_OFFSET = 120;

const MangaDetailContent = ({ detail: { manga, readEntry, reloadData }, reviewList }) => {
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const mangaMenuSheet = useSheet();
  const reviewMenuSheet = useSheet();

  const reloadScreen = () => Promise.all([reloadData(), reviewList.loadFirstPage()]);

  const renderItem = useCallback(
    ({ item }) => <ReviewCard review={item} onOpenMenu={reviewMenuSheet.open} />,
    [reviewMenuSheet.open],
  );

  const header = (
    <View style={styles.header}>
      <MangaSummary manga={manga} isRead={readEntry !== null} />
      <DraftNotice mangaId={manga.id} />
      {readEntry ? <OwnReviewSection readEntry={readEntry} /> : <ReadItPrompt mangaId={manga.id} />}
      <Section label={readEntry ? 'Other readers' : 'Reviews'} />
    </View>
  );

  const emptyState = (
    <EmptyState
      isCompact
      icon="comment-quote-outline"
      title={readEntry ? 'No other reviews yet.' : 'No reviews yet.'}
      message="When someone writes one, it appears here."
    />
  );

  return (
    <Screen>
      <HeaderBackground title={manga.title} isVisible={!isTitleHidden} />
      <StackHeader title={isTitleHidden ? manga.title : undefined}>
        {readEntry && (
          <IconButton
            icon="dots-horizontal"
            label="Manga options"
            onPress={() => mangaMenuSheet.open(readEntry)}
          />
        )}
      </StackHeader>
      <PagedList
        list={{ ...reviewList, loadFirstPage: reloadScreen }}
        renderItem={renderItem}
        onScrollOffsetChange={(offset) => setIsTitleHidden(offset > TITLE_HIDDEN_OFFSET)}
        header={header}
        skeleton={<CardListSkeleton />}
        emptyState={emptyState}
      />
      <MangaMenuSheet sheet={mangaMenuSheet} />
      <ReviewMenuSheet sheet={reviewMenuSheet} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});

export default MangaDetailContent;
