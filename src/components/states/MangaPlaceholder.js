import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getErrorMessage } from '../../utils/getErrorMessage';
import ScrollContent from '../layout/ScrollContent';
import CardListSkeleton from './CardListSkeleton';
import EmptyState from './EmptyState';
import LoadError from './LoadError';

/** The body of a screen whose manga is loading, failed to load or no longer exists. */
const MangaPlaceholder = ({ error, onRetry }) => {
  const renderContent = () => {
    if (error?.code === 'manga_not_found') {
      return (
        <EmptyState
          icon="book-remove-outline"
          title="Title removed"
          message={getErrorMessage(error.code)}
        />
      );
    }
    return error ? <LoadError onRetry={onRetry} /> : <CardListSkeleton hasCovers count={1} />;
  };

  return (
    <ScrollContent refreshControl={useRefreshControl(onRetry)}>{renderContent()}</ScrollContent>
  );
};

export default MangaPlaceholder;
