// Models map attributes to columns. Constraints and indexes are declared in migrations/.
import { defineBlock } from './Block.js';
import { defineLike } from './Like.js';
import { defineManga } from './Manga.js';
import { defineNotification } from './Notification.js';
import { definePushMessage } from './PushMessage.js';
import { defineReadEntry } from './ReadEntry.js';
import { defineReport } from './Report.js';
import { defineReview } from './Review.js';
import { defineSearchTerm } from './SearchTerm.js';
import { defineTitleRequest } from './TitleRequest.js';
import { defineUser } from './User.js';

export const defineModels = (sequelize) => {
  const models = {
    Block: defineBlock(sequelize),
    Like: defineLike(sequelize),
    Manga: defineManga(sequelize),
    Notification: defineNotification(sequelize),
    PushMessage: definePushMessage(sequelize),
    ReadEntry: defineReadEntry(sequelize),
    Report: defineReport(sequelize),
    Review: defineReview(sequelize),
    SearchTerm: defineSearchTerm(sequelize),
    TitleRequest: defineTitleRequest(sequelize),
    User: defineUser(sequelize),
  };

  models.Notification.belongsTo(models.User, { as: 'actor' });
  models.Notification.belongsTo(models.Review, { as: 'review' });
  models.PushMessage.belongsTo(models.User, { as: 'recipient' });
  models.ReadEntry.belongsTo(models.Manga, { as: 'manga' });
  models.Review.belongsTo(models.Manga, { as: 'manga' });
  models.TitleRequest.belongsTo(models.User, { as: 'user' });

  return models;
};
