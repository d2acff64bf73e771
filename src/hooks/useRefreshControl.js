import { RefreshControl } from 'react-native';
import { colors } from '../styles/theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a scroll view's `refreshControl`, which spins only for a pull. */
export const useRefreshControl = (onRefresh) => {
  const refreshAction = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
};
