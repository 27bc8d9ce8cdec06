import { ChartwrenError } from '@chartwren/core';
import express, { type Express } from 'express';
import { apiRouter } from './http/api';
import { replyWithError } from './http/errors';
import { healthRouter } from './http/health';
import { metricsRouter } from './http/metrics';
import { openApiDocument } from './http/openApi';
import { logRequests } from './http/requestLog';
import { requireSafeTransport, securityHeaders } from './http/transport';
import { webAppFiles, webAppScreens } from './http/webApp';
import { WEB_APP_FOLDER } from './paths';
import type { Services } from './services';

export function createApp(
  services: Services,
  webAppFolder = WEB_APP_FOLDER,
): Express {
  const { settings, log, runner, sessions, visits, handlers } = services;
  let document: object | undefined;

  const app = express();
  app.set('trust proxy', settings.trustProxy ?? false);
  // Replies are never cached, so hashing each one would be wasted.
  app.set('etag', false);
  app.use(logRequests(log), securityHeaders(settings));
  // A supervisor asks for these directly, and not through the proxy.
  app.use(healthRouter(runner));
  app.use(requireSafeTransport(settings));
  if (settings.metricsToken) {
    app.use(metricsRouter(services, settings.metricsToken));
  }
  app.get('/openapi.json', (_request, response) => {
    response.json((document ??= openApiDocument()));
  });
  app.use([...services.pages, webAppScreens(webAppFolder)]);
  app.use(
    apiRouter({
      handlers,
      authenticate: (token) => sessions.authenticate(token),
      currentVisit: (caller, id) => visits.detail(caller, id),
    }),
  );
  app.use(webAppFiles(webAppFolder));
  app.use(() => {
    throw new ChartwrenError('not_found', 'No such route');
  });
  app.use(replyWithError(log));
  return app;
}
