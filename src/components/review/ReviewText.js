import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { getExcerpt } from '../../utils/getExcerpt';
import AppText from '../AppText';
import Button from '../Button';

/** Shows a long text as an excerpt with a More button. */
const ReviewText = ({ text }) => {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  const excerpt = getExcerpt(text);

  return (
    <View>
      <AppText color="textBody">{isExpanded ? text : excerpt}</AppText>
      {excerpt !== text && (
        <Button
          variant="text"
          label={isExpanded ? 'Less' : 'More'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', alignItems: 'flex-start', marginTop: -spacing.sm },
});

export default ReviewText;
