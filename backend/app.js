import compression from 'compression';
import cors from 'cors';
import express from 'express';
import morgan from 'morgan';
import swaggerUi from 'swagger-ui-express';
import { settings } from './config/settings.js';
import { refuseOldApps } from './middlewares/access.middleware.js';
import { answerError } from './middlewares/error.middleware.js';
import { securityHeaders } from './middlewares/headers.middleware.js';
import { webApp } from './middlewares/web.middleware.js';
import { describeApi } from './routes/openapi.js';
import { buildRouter, loadRoutes } from './routes/router.js';
import { notFound } from './utils/errors.js';
import { logger } from './utils/logger.js';

// The route's pattern, never the address: a query can hold a passport number.
const logRequests = () =>
  morgan(
    (tokens, request, response) =>
      `${request.method} ${request.route?.path ?? '-'} ${response.statusCode} ${tokens['response-time'](request, response)} ms`,
    {
      stream: { write: (entry) => logger.http(entry.trim()) },
    },
  );

function refuseUnknown() {
  throw notFound('route');
}

export async function createApp() {
  const routes = await loadRoutes();
  const reference = describeApi(routes);
  const app = express().set('trust proxy', settings.trustProxy).set('etag', false).disable('x-powered-by');

  if (logger.isLevelEnabled('http')) app.use(logRequests());
  app.use(await securityHeaders(), compression());
  // Calls carry a bearer token and no cookie, so another origin gains nothing by making them.
  app.use('/api', cors({ maxAge: 86_400 }), refuseOldApps, buildRouter(routes));
  app.get('/api/openapi.json', (_request, response) => response.json(reference));
  app.use('/api/docs', swaggerUi.serve, swaggerUi.setup(reference, { swaggerOptions: { validatorUrl: null } }));
  app.use('/api', refuseUnknown);
  app.use(webApp(), refuseUnknown, answerError);
  return app;
}
