import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { createRouter } from './http/create-router';
import { handleError, rejectUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createPortalRouter } from './modules/portal/portal.routes';
import { routes } from './routes';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(
    cors({ origin: context.config.CORS_ORIGINS, exposedHeaders: ['ETag', 'Retry-After', 'Content-Disposition'] }),
  );
  app.use(compression());
  app.use(createPortalRouter(context.config.PORTAL_DIRECTORY));
  app.use(createRouter(routes, context));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
