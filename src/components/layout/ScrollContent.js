import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../styles/theme';
import { useBottomPadding } from './useBottomPadding';

// Leaves room for the error line and the button below a focused field.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.lg;

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
const ScrollContent = (scrollViewProps) => (
  <KeyboardAwareScrollView
    {...scrollViewProps}
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, useBottomPadding()]}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screenEdge },
});

export default ScrollContent;
