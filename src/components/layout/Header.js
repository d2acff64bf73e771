import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import OfflineBanner from '../OfflineBanner';

// Titles are already large, and share their line with the actions.
const MAX_TITLE_SCALE = 1.3;

/** A screen's title line, with `children` as its actions, and the offline banner below it. */
const Header = ({ title, leadingButton, children }) => (
  <>
    <View style={styles.header}>
      {leadingButton}
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant={leadingButton ? 'stackTitle' : 'screenTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.titleText}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
    <OfflineBanner />
  </>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.screenEdge,
  },
  title: { flex: 1 },
  // A single line clips at its line height, which Manrope's descenders exceed.
  titleText: { paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default Header;
