import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import MangaRow from '../../../components/manga/MangaRow';
import Byline from '../../../components/review/Byline';
import MaskPanel from '../../../components/review/MaskPanel';
import ReviewMenuButton from '../../../components/review/ReviewMenuButton';
import ReviewText from '../../../components/review/ReviewText';
import { LABELS_BY_REPORT_REASON } from '../../../constants/reportReasons';
import { getReviewManga } from '../../../stores/cache/recordUpdates';
import { spacing } from '../../../styles/theme';

/** @param {{ review: import('../../../services/api/generated/types').AdminReview }} props */
const ModerationCard = ({ review, onDelete, onBan, onDismiss, onOpenMenu }) => {
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [review.id]);
  const { author, reports } = review;
  const isReported = reports.length > 0;
  const canBan = author.role !== 'operator' && !author.banned;

  return (
    <Card role="article" style={styles.card}>
      <MangaRow manga={getReviewManga(review)} />
      {(isReported || author.banned) && (
        <View style={styles.badges}>
          {reports.map(({ reason, count }) => (
            <Badge
              key={reason}
              icon="flag"
              color="danger"
              label={`${LABELS_BY_REPORT_REASON[reason].label} × ${count}`}
            />
          ))}
          {author.banned && <Badge icon="cancel" color="warning" label="Banned" />}
        </View>
      )}
      {review.masked && !isRevealed ? (
        <MaskPanel message="You haven't read this">
          <Button label="Show" onPress={() => setIsRevealed(true)} />
        </MaskPanel>
      ) : (
        <ReviewText text={review.text} />
      )}
      <Byline
        nickname={review.authorNickname}
        timestamp={review.createdAt}
        isEdited={Boolean(review.editedAt)}
      >
        {isReported && <Button variant="text" label="Dismiss" onPress={onDismiss} />}
        <ReviewMenuButton review={review} onOpenMenu={onOpenMenu} />
      </Byline>
      {isReported && (
        <ButtonRow>
          <Button isDestructive icon="trash-can-outline" label="Delete" onPress={onDelete} />
          {canBan && <Button isDestructive icon="cancel" label="Ban user" onPress={onBan} />}
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default ModerationCard;
