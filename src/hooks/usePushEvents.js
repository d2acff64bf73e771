import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useServices';
import { useAccountStore } from './useStores';

/** Updates the bell when a push arrives, and opens the manga of a tapped notification. */
export const usePushEvents = () => {
  const navigation = useNavigation();
  const services = useServices();
  const hasPushPermission = useAccountStore((account) => account.hasPushPermission);

  useEffect(() => {
    if (!hasPushPermission) {
      return undefined;
    }
    const { pushGateway, notifications, showToast } = services;

    return pushGateway.onNotification(({ type, mangaId, body }) => {
      const openManga = () => navigation.push('MangaDetail', { mangaId });
      notifications.reloadAfterLike(mangaId);
      if (type === 'opened') {
        openManga();
        return;
      }
      showToast({
        tone: 'likeActive',
        message: body,
        action: { label: 'View', onPress: openManga },
      });
    });
  }, [hasPushPermission, navigation, services]);
};
