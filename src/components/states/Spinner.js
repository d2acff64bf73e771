import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';

const Spinner = () => (
  <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />
);

const styles = StyleSheet.create({
  spinner: { marginVertical: spacing.md },
});

export default Spinner;
