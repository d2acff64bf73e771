import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import IconButton from '../IconButton';

const ReviewMenuButton = ({ review, onOpenMenu }) => (
  <View style={styles.container}>
    <IconButton
      isPlain
      icon="dots-horizontal"
      label={`Options for the review by ${review.authorNickname}`}
      onPress={() => onOpenMenu(review)}
    />
  </View>
);

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the card's content edge.
  container: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});

export default ReviewMenuButton;
