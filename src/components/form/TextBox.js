import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '../../styles/theme';
import Icon from '../Icon';

// iOS derives a translucent highlight from this color. Android paints it as given.
const SELECTION_COLOR = Platform.select({
  android: colors.textSelection,
  default: colors.accentStrong,
});

/**
 * A text input with an optional leading `icon` and trailing `children`. It is uncontrolled and has
 * no maxLength, because either interrupts Japanese and Korean composition on iOS. To replace its
 * text, change its `key`.
 */
const TextBox = ({ initialText = '', icon, isInvalid = false, style, children, ...inputProps }) => {
  const [defaultValue] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        {...inputProps}
        defaultValue={defaultValue}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentStrong}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={colors.accentStrong}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  focused: { boxShadow: shadows.focusRing },
  invalid: { boxShadow: shadows.errorRing },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
  },
  multilineInput: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
});

export default TextBox;
