import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import RelativeTime from '../RelativeTime';
import Avatar from './Avatar';

/** A reader's name and an optional time, with `children` as actions. */
const Byline = ({ nickname, timestamp, isEdited = false, children }) => (
  <View style={styles.byline}>
    <Avatar nickname={nickname} />
    <View style={styles.details}>
      <AppText variant="captionStrong" numberOfLines={1}>
        {nickname}
      </AppText>
      {timestamp && (
        <AppText variant="caption" color="textMuted">
          <RelativeTime timestamp={timestamp} />
          {isEdited && ' · edited'}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  // The negative margin offsets the empty space in the 44-point touch targets.
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default Byline;
