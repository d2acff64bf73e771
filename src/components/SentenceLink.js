import { StyleSheet } from 'react-native';
import { sizes } from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A sentence that ends in a link. The whole line is the touch target. */
const SentenceLink = ({ prefix, label, onPress }) => (
  <Touchable role="link" aria-label={`${prefix} ${label}`} onPress={onPress} style={styles.link}>
    <AppText variant="caption" color="textMuted" isCentered>
      {prefix}{' '}
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default SentenceLink;
