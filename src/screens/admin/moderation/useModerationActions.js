import { useServices } from '../../../hooks/useServices';

/**
 * Returns a function that gives the operator's actions for a review. Each action is an `icon` and
 * the props of its Confirmation. `onChange` runs after an action succeeds.
 */
export const useModerationActions = (onChange) => {
  const { moderation, showToast } = useServices();

  const reportSuccess = (message) => () => {
    showToast({ message });
    onChange();
  };

  return ({ id, author, authorNickname }) => ({
    deleteReview: {
      icon: 'trash-can-outline',
      confirmLabel: 'Delete review',
      title: 'Delete this review?',
      message: "It disappears for everyone, with its likes. The same text can't be posted again.",
      onConfirm: () => moderation.deleteReview(id).then(reportSuccess('Review deleted')),
    },
    banUser: {
      icon: 'cancel',
      confirmLabel: 'Ban user',
      title: `Ban ${authorNickname}?`,
      message: "They can still read, but can't post or like. Their reviews stay up.",
      onConfirm: () => moderation.setUserBanned(author.id, true).then(reportSuccess('User banned')),
    },
    unbanUser: {
      icon: 'account-check-outline',
      confirmLabel: 'Unban user',
      title: `Unban ${authorNickname}?`,
      message: 'They can post and like again.',
      onConfirm: () =>
        moderation.setUserBanned(author.id, false).then(reportSuccess('User unbanned')),
    },
    clearNickname: {
      icon: 'incognito',
      confirmLabel: 'Clear nickname',
      title: 'Clear this nickname?',
      message: `All reviews by ${authorNickname} will show as Nameless.`,
      onConfirm: () => moderation.clearNickname(author.id).then(reportSuccess('Nickname cleared')),
    },
    deleteUser: {
      icon: 'account-remove-outline',
      confirmLabel: 'Delete user',
      title: `Delete ${authorNickname}?`,
      message: "Their account, list, reviews and likes are erased. This can't be undone.",
      onConfirm: () => moderation.deleteUser(author.id).then(reportSuccess('User deleted')),
    },
  });
};
