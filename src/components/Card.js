import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/theme';

/** `hasRows` suits a card of MenuRows, which bring their own height. */
const Card = ({ hasRows = false, style, ...viewProps }) => (
  <View {...viewProps} style={[styles.card, hasRows && styles.rows, style]} />
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  rows: { gap: 0, paddingVertical: spacing.xs },
});

export default Card;
