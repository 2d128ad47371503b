import type { Route } from './http/route';
import { accountRoutes } from './modules/account/account.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { fileRoutes } from './modules/files/file.routes';
import { geoRoutes } from './modules/geo/geo.routes';
import { healthRoutes } from './modules/health/health.routes';
import { logbookRoutes } from './modules/logbook/logbook.routes';
import { reportRoutes } from './modules/reports/report.routes';
import { syncRoutes } from './modules/sync/sync.routes';
import { tollPointRoutes } from './modules/toll-points/toll-point.routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...logbookRoutes,
  ...fileRoutes,
  ...geoRoutes,
  ...tollPointRoutes,
  ...reportRoutes,
];
