import { coreRefusals } from '@semestay/contract/core';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import type { Context } from '../context';
import { RefusalError } from '../refusal-error';
import { createAppLinksRouter } from './app-links';
import { createBurstPacer } from './burst-pacer';
import { handleError } from './handle-error';
import { limitPipelining } from './limit-pipelining';
import { mapDatabaseOutage } from './map-database-outage';
import { mountRoutes } from './mount-routes';
import { fontRouter } from './pages/fonts';
import { createRequestLogger } from './request-logger';
import { routes } from './routes';
import { createSecurityHeaders } from './security-headers';
import { createWebAppRouter } from './web-app';

export function createApp(context: Context, recordRequest?: RequestHandler): Express {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.TRUSTED_PROXIES);
  app.use(limitPipelining, createBurstPacer());
  if (recordRequest) app.use(recordRequest);
  app.use(createRequestLogger(context.logger));
  app.use(createSecurityHeaders(context.settings.PUBLIC_URL));
  // Any origin may call: requests carry a bearer token and no cookie.
  app.use(cors({ maxAge: 7200 }));

  mountRoutes(app, context, routes);
  app.use(fontRouter);
  app.use(createAppLinksRouter(context.settings));
  app.use('/app', createWebAppRouter(context.settings.WEB_DIR));
  app.get('/', (_request, response) => response.redirect('/app'));

  app.use(() => {
    throw new RefusalError(coreRefusals.notFound);
  });
  app.use(mapDatabaseOutage, handleError);
  return app;
}
