import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An inline message. With `action` (`{ label, onPress }`), the whole notice is its touch target. */
const Notice = ({ message, icon = 'alert-circle-outline', color = 'danger', action, style }) => {
  useEffect(() => {
    if (color === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [color, message]);

  const Container = action ? Touchable : View;
  const containerProps = action ? { onPress: action.onPress } : { role: 'alert' };

  return (
    <Container
      {...containerProps}
      style={[styles.notice, { backgroundColor: getTint(color) }, style]}
    >
      <Icon name={icon} color={color} size="sm" />
      <View style={styles.text}>
        <AppText variant="captionStrong" color={color}>
          {message}
        </AppText>
        {action && (
          <AppText variant="captionStrong" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        )}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.notice,
  },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Notice;
