import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import CoverArt from '../../components/manga/CoverArt';
import EmptyState from '../../components/states/EmptyState';
import { ILLUSTRATION_ART } from '../../styles/coverArt';
import { shadows, spacing } from '../../styles/theme';

const EmptyReadList = () => {
  const navigation = useNavigation();

  const illustration = (
    <View style={styles.covers}>
      <CoverArt art={ILLUSTRATION_ART.left} style={[styles.sideCover, styles.leftCover]} />
      <CoverArt art={ILLUSTRATION_ART.center} style={styles.centerCover} />
      <CoverArt art={ILLUSTRATION_ART.right} style={[styles.sideCover, styles.rightCover]} />
    </View>
  );

  return (
    <EmptyState
      illustration={illustration}
      title="Add a manga you've read"
      message="It lands here, and everyone's reviews of it open up."
    >
      <Button
        isLarge
        variant="primary"
        label="Add a manga"
        onPress={() => navigation.navigate('Search')}
      />
      <Button
        variant="text"
        label="Import a list"
        onPress={() => navigation.navigate('ImportList')}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: spacing.sm },
  centerCover: { zIndex: 1, width: 90, marginHorizontal: -spacing.xl, boxShadow: shadows.floating },
  sideCover: { width: 80, marginTop: spacing.screenEdge, opacity: 0.75 },
  leftCover: { transform: [{ rotate: '-12deg' }] },
  rightCover: { transform: [{ rotate: '12deg' }] },
});

export default EmptyReadList;
