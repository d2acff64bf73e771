import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import RelativeTime from '../../components/RelativeTime';
import PendingBadge from '../../components/review/PendingBadge';
import ReviewText from '../../components/review/ReviewText';
import { colors, spacing } from '../../styles/theme';
import { formatQuantity } from '../../utils/text';

const OwnReviewSection = ({ readEntry: { mangaId, review } }) => {
  const navigation = useNavigation();
  const openCompose = () => navigation.navigate('Compose', { mangaId });

  if (!review) {
    return (
      <Section label="Your review">
        <Card style={styles.card}>
          <AppText color="textBody">What stayed with you? One line is plenty.</AppText>
          <Button
            variant="primary"
            icon="pencil-outline"
            label="Write a review"
            onPress={openCompose}
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section label="Your review">
      <Card style={styles.card}>
        <ReviewText text={review.text} />
        <View style={styles.footer}>
          {review.isPending ? (
            <PendingBadge />
          ) : (
            <AppText variant="caption" color="textMuted">
              <RelativeTime timestamp={review.createdAt} />
              {review.editedAt && ' · edited'} · {formatQuantity(review.likeCount, 'like')}
            </AppText>
          )}
          <Button variant="text" icon="pencil-outline" label="Edit" onPress={openCompose} />
        </View>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});

export default OwnReviewSection;
