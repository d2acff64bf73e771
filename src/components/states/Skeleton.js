import { range } from 'es-toolkit';
import { Fragment, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { pulseTiming } from '../../styles/motion';
import { spacing } from '../../styles/theme';

const DIMMED_OPACITY = 0.65;
const REPEAT_FOREVER = -1;

/** A pulsing loading placeholder that repeats `children` `count` times. */
const Skeleton = ({ count, children }) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, pulseTiming), REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {range(count).map((index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});

export default Skeleton;
