import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../styles/theme';

/** `variant` and `color` are names from the theme. */
const AppText = ({ variant = 'body', color = 'textPrimary', isCentered, style, ...textProps }) => (
  <Text
    {...textProps}
    style={[
      styles.text,
      typography[variant],
      { color: colors[color] },
      isCentered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  // Lets text wrap inside a row when it is long or enlarged.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

export default AppText;
