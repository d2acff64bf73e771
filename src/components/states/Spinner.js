import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';

const Spinner = () => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.spinner}>
    <ActivityIndicator color={colors.accent} />
  </View>
);

const styles = StyleSheet.create({
  spinner: { marginVertical: spacing.md },
});

export default Spinner;
