import { StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, icon, color = 'textPrimary', style }) => (
  <View style={[styles.badge, { backgroundColor: getTint(color) }, style]}>
    {icon && <Icon name={icon} color={color} size="xs" />}
    <AppText variant="badge" color={color}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});

export default Badge;
