import { Image, StyleSheet, View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../styles/coverArt';
import { radii } from '../../styles/theme';
import Gradient from '../Gradient';

/** A cover-shaped gradient and pattern, with `children` drawn over them. */
const CoverArt = ({ art, style, children }) => (
  <View aria-hidden style={[styles.cover, style]}>
    <Gradient colors={art.gradient} direction="steep" />
    <Image source={art.pattern} fadeDuration={0} style={styles.pattern} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.cover, overflow: 'hidden' },
  pattern: { position: 'absolute', width: '100%', height: '100%' },
});

export default CoverArt;
