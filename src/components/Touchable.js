import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { PRESSED_OPACITY, PRESSED_SCALE, pressSpring } from '../styles/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable with press feedback. `onPress` is called without the event. */
const Touchable = ({ onPress, style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);

  const feedbackStyle = useAnimatedStyle(() => {
    if (isMotionReduced) {
      return { opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]) };
    }
    return { transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }] };
  });

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withSpring(1, pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, pressSpring))}
      style={[style, feedbackStyle]}
    />
  );
};

export default Touchable;
