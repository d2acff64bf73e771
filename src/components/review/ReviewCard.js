import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Card from '../Card';
import Byline from './Byline';
import ReviewActions from './ReviewActions';
import ReviewBody from './ReviewBody';

/** @param {{ review: import('../../services/api/generated/types').Review }} props */
const ReviewCard = ({ review, header, hasReadItButton = false, onOpenMenu }) => (
  <Card role="article" style={styles.card}>
    {header}
    <ReviewBody review={review} hasReadItButton={hasReadItButton} />
    <Byline
      nickname={review.authorNickname}
      timestamp={review.isPending ? null : review.createdAt}
      isEdited={Boolean(review.editedAt)}
    >
      <ReviewActions review={review} onOpenMenu={onOpenMenu} />
    </Byline>
  </Card>
);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});

export default ReviewCard;
