import Card from '../Card';
import Skeleton from './Skeleton';
import SkeletonLines from './SkeletonLines';
import SkeletonRow from './SkeletonRow';

const CardListSkeleton = ({ count = 4, hasCovers = false }) => (
  <Skeleton count={count}>
    <Card>
      {hasCovers && <SkeletonRow />}
      <SkeletonLines widths={['100%', '100%', '55%', '30%']} />
    </Card>
  </Skeleton>
);

export default CardListSkeleton;
