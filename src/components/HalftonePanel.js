import { Image, StyleSheet, View } from 'react-native';
import halftoneImage from '../assets/images/mask-halftone.png';
import { colors, radii, sizes, spacing } from '../styles/theme';

const HalftonePanel = ({ style, children }) => (
  <View style={[styles.panel, style]}>
    <View style={StyleSheet.absoluteFill}>
      <Image source={halftoneImage} style={styles.halftone} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.mask,
    padding: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: colors.inputBackground,
    overflow: 'hidden',
  },
  halftone: { width: '100%', height: '100%' },
});

export default HalftonePanel;
