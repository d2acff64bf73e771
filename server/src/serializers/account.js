export const serializeAccount = (user, unreadNotificationCount) => ({
  id: user.id,
  nickname: user.nickname,
  role: user.role,
  banned: user.banned,
  notifyLikes: user.notifyLikes,
  pushToken: user.pushToken,
  unreadNotificationCount,
  createdAt: user.createdAt.toISOString(),
});
