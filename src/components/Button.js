import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { accentGradient, colors, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const getLabelColor = ({ variant, isDestructive, isDisabled }) => {
  if (isDisabled) {
    return 'textMuted';
  }
  if (variant === 'primary') {
    return 'textOnAccent';
  }
  return isDestructive ? 'danger' : 'accent';
};

/** `variant` is "primary" for a screen's one main action, "secondary" or "text". */
const Button = ({
  label,
  icon,
  variant = 'secondary',
  isLarge = false,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  ignoresPresses = false,
  style,
  ...touchableProps
}) => {
  const labelColor = getLabelColor({ variant, isDestructive, isDisabled });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || ignoresPresses}
      style={[styles.button, variant !== 'text' && styles.filled, isLarge && styles.large, style]}
      {...touchableProps}
    >
      {variant === 'primary' && !isDisabled && <Gradient colors={accentGradient} />}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={labelColor} size="sm" />}
        <AppText variant={isLarge ? 'itemTitle' : 'button'} color={labelColor} isCentered>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  filled: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  large: { minHeight: sizes.control, alignSelf: 'stretch' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  hidden: { opacity: 0 },
});

export default Button;
