import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { LIKE_OVERSHOOT_SCALE, quickTiming } from '../../styles/motion';
import { sizes, spacing } from '../../styles/theme';
import { formatCount, formatQuantity } from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const LikeButton = ({ review: { id, likedByMe, likeCount } }) => {
  const { reading } = useServices();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const color = likedByMe ? 'likeActive' : 'textMuted';

  const handlePress = () => {
    reading.toggleLike(id);
    if (!likedByMe) {
      heartScale.set(
        withSequence(withTiming(LIKE_OVERSHOOT_SCALE, quickTiming), withTiming(1, quickTiming)),
      );
    }
  };

  return (
    <Touchable
      aria-label={`${likedByMe ? 'Unlike' : 'Like'}, ${formatQuantity(likeCount, 'like')}`}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon name={likedByMe ? 'heart' : 'heart-outline'} color={color} />
      </Animated.View>
      <AppText variant="captionStrong" color={color}>
        {formatCount(likeCount)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});

export default LikeButton;
