import { StyleSheet, View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../styles/coverArt';
import { colors, radii } from '../../styles/theme';

const SkeletonCover = ({ width }) => <View style={[styles.cover, { width }]} />;

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: radii.smallCover,
    backgroundColor: colors.surfaceRaised,
  },
});

export default SkeletonCover;
