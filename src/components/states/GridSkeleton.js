import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useGridColumnCount } from '../../hooks/useGridColumnCount';
import { spacing } from '../../styles/theme';
import Skeleton from './Skeleton';
import SkeletonCover from './SkeletonCover';
import SkeletonLines from './SkeletonLines';

const GridSkeleton = () => {
  const columnCount = useGridColumnCount();
  return (
    <Skeleton count={4}>
      <View style={styles.row}>
        {range(columnCount).map((columnIndex) => (
          <View key={columnIndex} style={styles.tile}>
            <SkeletonCover width="100%" />
            <SkeletonLines widths={['75%']} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.md, marginBottom: spacing.xs },
});

export default GridSkeleton;
