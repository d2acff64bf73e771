import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { NOTIFICATION_LIST } from '../constants/lists';
import { logUnexpectedError } from '../services/api/ApiError';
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
    const { pushGateway, account, listLoader, readListLoader, showToast } = services;

    return pushGateway.onNotification(({ type, mangaId, body }) => {
      const openManga = () => navigation.push('MangaDetail', { mangaId });
      account.loadMe().catch(logUnexpectedError);
      if (type === 'opened') {
        openManga();
        return;
      }
      listLoader.revalidateList(NOTIFICATION_LIST);
      // The manga's read entry carries the review's new like count.
      readListLoader.loadMangaDetail(mangaId).catch(logUnexpectedError);
      showToast({
        tone: 'likeActive',
        message: body,
        action: { label: 'View', onPress: openManga },
      });
    });
  }, [hasPushPermission, navigation, services]);
};
