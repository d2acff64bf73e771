import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';

/** `children` appear at the right end of the label's line. */
const SectionLabel = ({ label, style, children }) => (
  <View style={[styles.line, style]}>
    <AppText role="heading" variant="sectionLabel" color="textMuted">
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

export default SectionLabel;
