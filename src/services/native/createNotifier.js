import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { colors } from '../../styles/theme';

const LIKES_CHANNEL = { id: 'likes', name: 'Likes', description: 'When someone likes your review' };

const isAuthorized = (settings) => settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;

// notify-kit parses text as HTML on Android, and nicknames and titles can contain "<" and "&".
const encodeText = (text) => (Platform.OS === 'android' ? escape(text) : text);

const showNotification = async ({ id, title, body, mangaId }) => {
  await notifee.createChannel(LIKES_CHANNEL);
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { mangaId },
    android: {
      channelId: LIKES_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.accentStrong,
    },
  });
};

/** Call once, before the app renders, to receive the press that launched the app. */
export const createNotifier = () => {
  let pressListener = null;
  // Holds a press that arrives before the navigator has subscribed.
  let pendingMangaId = null;

  const deliverPendingPress = () => {
    if (pressListener && pendingMangaId) {
      const mangaId = pendingMangaId;
      pendingMangaId = null;
      pressListener(mangaId);
    }
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      pendingMangaId = detail.notification.data.mangaId;
      deliverPendingPress();
    }
  };

  // Each press reaches one of these, on a cold start too. getInitialNotification would repeat it.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    showNotification,
    onPress: (listener) => {
      pressListener = listener;
      deliverPendingPress();
      return () => {
        pressListener = null;
      };
    },
  };
};
