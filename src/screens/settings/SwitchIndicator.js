import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { quickTiming } from '../../styles/motion';
import { colors, radii } from '../../styles/theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws a switch. The row around it is the control. */
const SwitchIndicator = ({ isOn }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, quickTiming) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.accentStrong },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});

export default SwitchIndicator;
