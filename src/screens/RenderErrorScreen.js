import Button from '../components/Button';
import Screen from '../components/layout/Screen';
import ScrollContent from '../components/layout/ScrollContent';
import EmptyState from '../components/states/EmptyState';
import { useServices } from '../hooks/useServices';
import { syncUserData } from '../services/syncUserData';

const RenderErrorScreen = ({ resetErrorBoundary }) => {
  const services = useServices();

  // Cached data may be the cause, and the server can supply all of it again.
  const reloadApp = () => {
    services.cacheWriter.clearCache();
    syncUserData(services);
    resetErrorBoundary();
  };

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="book-alert-outline"
          title="Something went wrong."
          message="Your list, your drafts and anything waiting to send are safe."
        >
          <Button isLarge variant="primary" label="Reload Atogaki" onPress={reloadApp} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};

export default RenderErrorScreen;
