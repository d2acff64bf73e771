import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import MangaRow from '../../../components/manga/MangaRow';
import RelativeTime from '../../../components/RelativeTime';
import { colors, radii, spacing } from '../../../styles/theme';

/** @param {{ request: import('../../../services/api/generated/types').AdminTitleRequest }} props */
const RequestCard = ({ request, onLink, onReject }) => {
  const navigation = useNavigation();
  const { id, title, author, note, requesterNickname, similarManga } = request;

  return (
    <Card role="article" style={styles.card}>
      <View>
        <AppText variant="itemTitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {author ?? 'No author given'} · asked by {requesterNickname} ·{' '}
          <RelativeTime timestamp={request.createdAt} />
        </AppText>
      </View>
      {note && <AppText color="textBody">{note}</AppText>}
      {similarManga.length > 0 && (
        <View style={styles.similarManga}>
          <AppText variant="sectionLabel" color="textMuted">
            Already in the catalog?
          </AppText>
          {similarManga.map((manga) => (
            <MangaRow key={manga.id} manga={manga} coverSize="tiny">
              <Button
                variant="text"
                label="Link"
                aria-label={`Link to ${manga.title}`}
                onPress={() => onLink(request, manga)}
              />
            </MangaRow>
          ))}
        </View>
      )}
      <ButtonRow>
        <Button isDestructive label="Reject" onPress={() => onReject(request)} />
        <Button
          icon="check"
          label="Approve"
          onPress={() => navigation.navigate('NewManga', { requestId: id, title, author })}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  similarManga: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: colors.inputBackground,
  },
});

export default RequestCard;
