import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { slideTiming } from '../../styles/motion';
import { colors, radii, spacing } from '../../styles/theme';

const CLOSED_OFFSET = 400;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const DRAG_THRESHOLD = 10;

const SheetPanel = ({ isOpen, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);
  const offset = useSharedValue(CLOSED_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : CLOSED_OFFSET, slideTiming));
  }, [isOpen, offset]);

  const dragGesture = usePanGesture({
    enabled: Boolean(onClose) && !isScrollable,
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, slideTiming));
      }
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
        <View style={[styles.handle, !onClose && styles.hidden]} />
        <ScrollView
          scrollEnabled={isScrollable}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: '92%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.switchTrack,
  },
  hidden: { opacity: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenEdge },
});

export default SheetPanel;
