import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import SectionLabel from '../SectionLabel';

const Section = ({ label, children }) => (
  <View style={styles.section}>
    <SectionLabel label={label} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});

export default Section;
