import { useIsOnline } from '../../hooks/useStores';
import Button from '../Button';
import EmptyState from './EmptyState';

const LoadError = ({ onRetry, isCompact }) => {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title="Couldn't load."
      message="Pull to retry."
      isCompact={isCompact}
    >
      <Button icon="refresh" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
};

export default LoadError;
