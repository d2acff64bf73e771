import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { fadeTiming } from '../../styles/motion';
import HalftonePanel from '../HalftonePanel';

/** Covers its parent with the mask and fades out on mount. */
const FadingMask = () => {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, fadeTiming));
  }, [opacity]);

  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      <HalftonePanel style={styles.panel} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: { flex: 1, minHeight: 0 },
});

export default FadingMask;
