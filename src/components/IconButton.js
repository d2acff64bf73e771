import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `isPlain` drops the round background, for use inside a card or a field. */
const IconButton = ({ icon, label, isPlain = false, onPress, children }) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={[styles.button, !isPlain && styles.filled]}
  >
    <Icon name={icon} color={isPlain ? 'textMuted' : 'textPrimary'} size={isPlain ? 'md' : 'lg'} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderRadius: radii.full, backgroundColor: colors.surface },
});

export default IconButton;
