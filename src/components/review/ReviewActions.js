import { formatQuantity } from '../../utils/text';
import AppText from '../AppText';
import LikeButton from './LikeButton';
import PendingBadge from './PendingBadge';
import ReviewMenuButton from './ReviewMenuButton';

const ReviewActions = ({ review, onOpenMenu }) => {
  if (review.isPending) {
    return <PendingBadge />;
  }
  if (review.isOwn) {
    return (
      <AppText variant="caption" color="textMuted">
        {formatQuantity(review.likeCount, 'like')}
      </AppText>
    );
  }
  return (
    <>
      <LikeButton review={review} />
      <ReviewMenuButton review={review} onOpenMenu={onOpenMenu} />
    </>
  );
};

export default ReviewActions;
