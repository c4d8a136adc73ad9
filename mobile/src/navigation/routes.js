import { routes as accountRoutes } from '../screens/account/routes.js';
import { routes as attachmentsRoutes } from '../screens/attachments/routes.js';
import { routes as exportRoutes } from '../screens/export/routes.js';
import { routes as handoverRoutes } from '../screens/handover/routes.js';
import { routes as minutesRoutes } from '../screens/minutes/routes.js';
import { routes as openItemsRoutes } from '../screens/openItems/routes.js';
import { routes as projectsRoutes } from '../screens/projects/routes.js';
import { routes as recorderRoutes } from '../screens/recorder/routes.js';
import { routes as searchRoutes } from '../screens/search/routes.js';
import { routes as sectionsRoutes } from '../screens/sections/routes.js';
import { routes as seriesRoutes } from '../screens/series/routes.js';
import { routes as settingsRoutes } from '../screens/settings/routes.js';
import { routes as tourRoutes } from '../screens/tour/routes.js';

/** Each route is `{ name, component, options }`. */
export const ROUTES = [
  ...accountRoutes,
  ...attachmentsRoutes,
  ...exportRoutes,
  ...handoverRoutes,
  ...minutesRoutes,
  ...openItemsRoutes,
  ...projectsRoutes,
  ...recorderRoutes,
  ...searchRoutes,
  ...sectionsRoutes,
  ...seriesRoutes,
  ...settingsRoutes,
  ...tourRoutes,
];
