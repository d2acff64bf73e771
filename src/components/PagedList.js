import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useIsTextEnlarged } from '../hooks/useIsTextEnlarged';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useIsOnline } from '../hooks/useStores';
import { GRID_COLUMN_COUNT, spacing } from '../styles/theme';
import { useBottomPadding } from './layout/useBottomPadding';
import LoadError from './states/LoadError';
import RetryNotice from './states/RetryNotice';
import Spinner from './states/Spinner';

const GRID_CELL_MARGIN = spacing.md / 2;
// New items arrive at the top, where they must be visible without scrolling.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * Shows a `list` from usePagedList with pull to refresh, infinite scroll, and its loading, empty
 * and error states. Other props go to FlashList.
 */
const PagedList = ({
  list,
  items = list.items,
  isGrid = false,
  header,
  footer,
  skeleton,
  emptyState,
  ...flashListProps
}) => {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(list.loadFirstPage);
  const bottomPadding = useBottomPadding();
  const gridColumnCount = useIsTextEnlarged() ? GRID_COLUMN_COUNT - 1 : GRID_COLUMN_COUNT;
  const hasItems = items.length > 0;
  const fullWidthStyle = isGrid && styles.gridFullWidth;

  const renderPlaceholder = () => {
    const hasLoaded = list.pageCount > 0;
    // Offline, a list that loaded as empty is still known to be empty.
    if (list.status === 'failed' && (isOnline || !hasLoaded)) {
      return <LoadError onRetry={list.loadFirstPage} isCompact={Boolean(header)} />;
    }
    return hasLoaded ? emptyState : skeleton;
  };

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      numColumns={isGrid ? gridColumnCount : 1}
      refreshControl={refreshControl}
      onEndReached={list.status === 'loaded' ? list.loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[isGrid ? styles.gridContent : styles.content, bottomPadding]}
      ListHeaderComponent={
        <View style={fullWidthStyle}>
          {header}
          {/* Offline, the banner already explains a failed refresh. */}
          {hasItems && isOnline && list.status === 'failed' && (
            <RetryNotice onRetry={list.loadFirstPage} />
          )}
        </View>
      }
      ListEmptyComponent={<View style={fullWidthStyle}>{renderPlaceholder()}</View>}
      ListFooterComponent={
        <View style={fullWidthStyle}>
          {list.status === 'loadingMore' && <Spinner />}
          {list.status === 'loadMoreFailed' && (
            <RetryNotice message="Couldn't load more." onRetry={list.loadNextPage} />
          )}
          {hasItems && footer}
        </View>
      }
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge },
  gridContent: { paddingHorizontal: spacing.screenEdge - GRID_CELL_MARGIN },
  gridFullWidth: { paddingHorizontal: GRID_CELL_MARGIN },
});

export default PagedList;
