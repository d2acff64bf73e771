import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { defineModerationList } from '../../../constants/lists';
import { usePagedList } from '../../../hooks/usePagedList';

const useReviewList = (searchText, isReported) => {
  const definition = useMemo(
    () => defineModerationList(searchText, isReported),
    [searchText, isReported],
  );
  return usePagedList(definition, { clearsOnUnmount: true });
};

/** Returns one list: every page of the reported reviews, followed by the other reviews. */
export const useModerationList = (searchText) => {
  const reportedList = useReviewList(searchText, true);
  const unreportedList = useReviewList(searchText, false);
  const reloadUnreported = unreportedList.loadFirstPage;
  const loadFirstPage = () => Promise.all([reportedList.loadFirstPage(), reloadUnreported()]);

  const hasAllReported = reportedList.pageCount > 0 && !reportedList.nextCursor;
  if (!hasAllReported) {
    return { ...reportedList, loadFirstPage, reloadUnreported };
  }
  const items = uniqBy([...reportedList.items, ...unreportedList.items], (review) => review.id);
  const status = reportedList.status === 'failed' ? 'failed' : unreportedList.status;
  return { ...unreportedList, items, status, loadFirstPage, reloadUnreported };
};
