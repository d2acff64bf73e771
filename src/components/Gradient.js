import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  diagonal: { x2: '1', y2: '1' },
  steep: { x2: '0.4', y2: '1' },
  vertical: { x2: '0', y2: '1' },
};

/** Fills its parent. Render it before the content that it lies behind. */
const Gradient = ({ colors: [startColor, endColor], direction = 'diagonal' }) => {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      {/* The native Rect caches a percentage size, so the viewBox does the scaling. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...END_POINTS[direction]}>
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default Gradient;
