import { StyleSheet } from 'react-native';
import { useIsOnline, usePendingWritesStore } from '../hooks/useStores';
import { spacing } from '../styles/theme';
import { formatQuantity } from '../utils/text';
import Notice from './Notice';

const OfflineBanner = () => {
  const isOnline = useIsOnline();
  const writeCount = usePendingWritesStore((state) => state.writes.length);
  if (isOnline) {
    return null;
  }

  const message =
    writeCount > 0
      ? `Offline · ${formatQuantity(writeCount, 'change')} will send when you're back`
      : 'Offline';
  return (
    <Notice icon="cloud-off-outline" color="warning" message={message} style={styles.banner} />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screenEdge, marginBottom: spacing.md },
});

export default OfflineBanner;
