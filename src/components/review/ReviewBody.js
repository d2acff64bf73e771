import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';
import FadingMask from './FadingMask';
import ReviewText from './ReviewText';
import SpoilerMask from './SpoilerMask';

const ReviewBody = ({ review, hasReadItButton }) => {
  const [wasInitiallyMasked] = useRecyclingState(review.masked, [review.id]);

  if (review.masked) {
    return <SpoilerMask mangaId={review.mangaId} hasReadItButton={hasReadItButton} />;
  }
  return (
    <View>
      <ReviewText text={review.text} />
      {wasInitiallyMasked && <FadingMask />}
    </View>
  );
};

export default ReviewBody;
