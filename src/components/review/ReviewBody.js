import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/theme';
import FadingMask from './FadingMask';
import ReviewText from './ReviewText';
import SpoilerMask from './SpoilerMask';

const ReviewBody = ({ review, hasReadItButton }) => {
  const [wasInitiallyMasked] = useRecyclingState(review.masked, [review.id]);

  if (review.masked) {
    return <SpoilerMask mangaId={review.mangaId} hasReadItButton={hasReadItButton} />;
  }
  return (
    <View style={wasInitiallyMasked && styles.revealed}>
      <ReviewText text={review.text} />
      {wasInitiallyMasked && <FadingMask />}
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the mask's height, so that Like does not move to where "Read it" was tapped.
  revealed: { minHeight: sizes.mask, justifyContent: 'center' },
});

export default ReviewBody;
