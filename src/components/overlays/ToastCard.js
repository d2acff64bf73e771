import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

const ICONS_BY_TONE = { success: 'check-circle', danger: 'alert-circle', likeActive: 'heart' };

const ToastCard = ({ toast: { message, tone = 'success', action }, isVisible, onHide }) => {
  const handleActionPress = () => {
    onHide();
    action.onPress();
  };

  // The library keeps a hidden toast mounted.
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.card, !isVisible && styles.inactive]}
    >
      <Icon name={ICONS_BY_TONE[tone]} color={tone} />
      <AppText variant="bodySmallStrong" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {/* Without cancelable={false}, the swipe handler takes a press that moves by 2 points. */}
      {action && (
        <Button
          variant="text"
          cancelable={false}
          label={action.label}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    marginHorizontal: spacing.screenEdge,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.floating,
  },
  inactive: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: spacing.md },
});

export default ToastCard;
