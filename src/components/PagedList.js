import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGridColumnCount } from '../hooks/useGridColumnCount';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useIsOnline } from '../hooks/useStores';
import { spacing } from '../styles/theme';
import { useBottomPadding } from './layout/useBottomPadding';
import ListCell, { ItemCountContext } from './ListCell';
import LoadError from './states/LoadError';
import RetryNotice from './states/RetryNotice';
import Spinner from './states/Spinner';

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
  onScrollOffsetChange,
  ...flashListProps
}) => {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(list.loadFirstPage);
  const bottomPadding = useBottomPadding();
  const gridColumnCount = useGridColumnCount();
  const hasItems = items.length > 0;
  const fullWidthStyle = isGrid && styles.gridFullWidth;

  const itemCountRef = useRef(items.length);
  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  const handleScroll = ({ nativeEvent: { contentOffset } }) => {
    list.recordScrollOffset?.(contentOffset.y);
    onScrollOffsetChange?.(contentOffset.y);
  };

  const renderPlaceholder = () => {
    const hasLoaded = list.pageCount > 0;
    // Offline, a list that loaded as empty is still known to be empty.
    if (list.status === 'failed' && (isOnline || !hasLoaded)) {
      return <LoadError onRetry={list.loadFirstPage} isCompact={Boolean(header)} />;
    }
    return hasLoaded ? emptyState : skeleton;
  };

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={items}
        keyExtractor={getItemId}
        CellRendererComponent={ListCell}
        numColumns={isGrid ? gridColumnCount : 1}
        refreshControl={refreshControl}
        onEndReached={list.status === 'loaded' ? list.loadNextPage : undefined}
        onScroll={handleScroll}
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
    </ItemCountContext>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge },
  gridContent: { paddingHorizontal: spacing.screenEdge - spacing.gridCell },
  gridFullWidth: { paddingHorizontal: spacing.gridCell },
});

export default PagedList;
