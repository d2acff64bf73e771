import { StyleSheet, View } from 'react-native';
import { coverWidths, spacing } from '../../styles/theme';
import SkeletonCover from './SkeletonCover';
import SkeletonLines from './SkeletonLines';

const SkeletonRow = () => (
  <View style={styles.row}>
    <SkeletonCover width={coverWidths.small} />
    <SkeletonLines widths={['70%', '40%']} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default SkeletonRow;
