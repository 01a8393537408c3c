import compression from 'compression';
import express from 'express';
import { notFound } from './http/errors.js';
import { answerErrors } from './http/respond.js';
import { handlerOf } from './http/route.js';
import { webApps } from './http/webApps.js';

export function createApp(context, routes) {
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', context.settings.TRUST_PROXY);
  const mount = (route) => app[route.method.toLowerCase()](route.path, handlerOf(context, route));

  // Express tries routes in order, so the busiest come first.
  routes.filter((route) => route.hot).forEach(mount);
  app.use(compression());
  routes.filter((route) => !route.hot).forEach(mount);
  app.use(webApps(context));
  app.use((_req, _res, next) => next(notFound('address')));
  app.use(answerErrors(context.log));
  return app;
}
