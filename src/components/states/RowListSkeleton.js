import Skeleton from './Skeleton';
import SkeletonRow from './SkeletonRow';

const RowListSkeleton = () => (
  <Skeleton count={6}>
    <SkeletonRow />
  </Skeleton>
);

export default RowListSkeleton;
