import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';

const SkeletonLines = ({ widths }) => (
  <View style={styles.lines}>
    {widths.map((width, index) => (
      <View key={index} style={[styles.line, { width }]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { flexGrow: 1, gap: spacing.md },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
});

export default SkeletonLines;
