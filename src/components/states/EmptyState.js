import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import HalftoneIcon from './HalftoneIcon';

/** Shows `icon` or `illustration`, a message, and `children` as actions. */
const EmptyState = ({ icon, illustration, title, message, isCompact = false, children }) => (
  <View style={[styles.container, isCompact && styles.compact]}>
    {illustration ?? <HalftoneIcon name={icon} />}
    <View accessible aria-label={`${title} ${message}`} style={styles.text}>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.screenEdge,
    paddingTop: '32%',
    paddingHorizontal: spacing.lg,
  },
  compact: { paddingTop: spacing.xl },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
});

export default EmptyState;
