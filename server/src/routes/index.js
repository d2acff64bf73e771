import { Router } from 'express';
import { RequestError } from '../errors.js';
import { addAccountRoutes } from './accountRoutes.js';
import { addAdminCatalogRoutes } from './adminCatalogRoutes.js';
import { addAdminModerationRoutes } from './adminModerationRoutes.js';
import { addHealthRoute } from './healthRoute.js';
import { addImportExportRoutes } from './importExportRoutes.js';
import { addMangaRoutes } from './mangaRoutes.js';
import { addNotificationRoutes } from './notificationRoutes.js';
import { addReadEntryRoutes } from './readEntryRoutes.js';
import { addReviewRoutes } from './reviewRoutes.js';
import { addSafetyRoutes } from './safetyRoutes.js';
import { addTitleRequestRoutes } from './titleRequestRoutes.js';

export const createRoutes = (dependencies) => {
  const router = Router();
  addHealthRoute(router, dependencies);
  addReviewRoutes(router, dependencies);
  addMangaRoutes(router, dependencies);
  addReadEntryRoutes(router, dependencies);
  addAccountRoutes(router, dependencies);
  addNotificationRoutes(router, dependencies);
  addTitleRequestRoutes(router, dependencies);
  addImportExportRoutes(router, dependencies);
  addSafetyRoutes(router, dependencies);
  addAdminCatalogRoutes(router, dependencies);
  addAdminModerationRoutes(router, dependencies);

  router.use((request) => {
    throw new RequestError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
  });
  return router;
};
