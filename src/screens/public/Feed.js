import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import PagedList from '../../components/PagedList';
import ReviewMenuSheet from '../../components/review/ReviewMenuSheet';
import CardListSkeleton from '../../components/states/CardListSkeleton';
import EmptyState from '../../components/states/EmptyState';
import { FEED_LIST, READ_FEED_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useRefocusListener } from '../../hooks/useRefocusListener';
import { useReviews } from '../../hooks/useReviews';
import { useSheet } from '../../hooks/useSheet';
import { useTabReselect } from '../../hooks/useTabReselect';
import FeedCard from './FeedCard';
import PressGuard from './PressGuard';

const NO_REVIEWS = {
  icon: 'comment-quote-outline',
  title: 'No reviews yet.',
  message: 'Tap Add to post the first.',
};

const NO_READ_TITLE_REVIEWS = {
  icon: 'book-open-page-variant-outline',
  title: 'Nothing to read here yet.',
  message: "Tap Add to list a manga you've read, and its reviews appear here.",
};

const Feed = ({ isReadTitlesOnly }) => {
  const list = usePagedList(isReadTitlesOnly ? READ_FEED_LIST : FEED_LIST);
  const reviews = useReviews(list.items, { includesUnsent: true });
  const listRef = useTabReselect(list.loadFirstPage);
  const menuSheet = useSheet();
  // Other screens change which titles are read.
  useRefocusListener(isReadTitlesOnly ? list.revalidateList : noop);

  const renderItem = useCallback(
    ({ item }) => <FeedCard review={item} onOpenMenu={menuSheet.open} />,
    [menuSheet.open],
  );

  return (
    // A reload can move another title's "Read it" under the user's finger.
    <PressGuard contentKey={list.items[0]?.id}>
      <PagedList
        ref={listRef}
        list={list}
        // A masked review in the filtered feed belongs to a title that was removed since it loaded.
        items={isReadTitlesOnly ? reviews.filter((review) => !review.masked) : reviews}
        renderItem={renderItem}
        skeleton={<CardListSkeleton hasCovers />}
        emptyState={<EmptyState {...(isReadTitlesOnly ? NO_READ_TITLE_REVIEWS : NO_REVIEWS)} />}
      />
      <ReviewMenuSheet sheet={menuSheet} />
    </PressGuard>
  );
};

export default Feed;
