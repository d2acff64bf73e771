import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import halftoneImage from '../../assets/images/header-halftone.png';
import Gradient from '../../components/Gradient';
import { getIdentityColor } from '../../styles/coverArt';
import { fadeTiming } from '../../styles/motion';
import { colors } from '../../styles/theme';

// Keeps a contrast of 4.5 between the title and the lightest tint.
const VISIBLE_OPACITY = 0.85;

const HeaderBackground = ({ title, isVisible }) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? VISIBLE_OPACITY : 0, fadeTiming),
  }));

  return (
    <Animated.View style={[styles.background, fadeStyle]}>
      <Gradient colors={[getIdentityColor(title), colors.background]} direction="vertical" />
      <Image source={halftoneImage} style={styles.halftone} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, width: '100%', height: 300 },
  halftone: { width: '100%', height: '100%' },
});

export default HeaderBackground;
