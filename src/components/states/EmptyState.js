import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import HalftoneIcon from './HalftoneIcon';

// The height of a typical empty state together with the screen's header and tab bar.
const OCCUPIED_HEIGHT = 540;

/**
 * Shows `icon` or `illustration`, a message, and `children` as actions. It sits near the middle
 * of the screen, or at the top of its container with `isCompact`.
 */
const EmptyState = ({ icon, illustration, title, message, isCompact = false, children }) => {
  const freeHeight = useWindowDimensions().height - OCCUPIED_HEIGHT;
  const paddingTop = Math.max(spacing.sm, isCompact ? freeHeight / 8 : freeHeight / 2);

  return (
    <View style={[styles.container, { paddingTop }]}>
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
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.screenEdge,
    paddingHorizontal: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
});

export default EmptyState;
