import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]|[\\/]assets[\\/][^\\/]+-[\w-]{8}\./;

function securityHeaders(settings, { directives, referrerPolicy }) {
  // Over plain HTTP, as on a trial in a LAN, the headers that assume HTTPS would break or litter the page.
  const isSecure = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        ...directives,
      },
    },
    referrerPolicy: { policy: referrerPolicy },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
  });
}

function staffAppHeaders(settings) {
  const crashReports = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  return securityHeaders(settings, {
    directives: {
      // Map tiles come from whatever address the admin enters.
      imgSrc: ["'self'", 'blob:', 'data:', 'https:', 'http:'],
      // React Native for the web writes its style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:', ...crashReports],
      frameSrc: ["'self'", 'blob:'],
    },
    // Tile servers ask for a referrer. The origin alone keeps the tokens in links private.
    referrerPolicy: 'strict-origin',
  });
}

const assets = (folder) =>
  expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(res, file) {
        const isHashed = HASHED_NAME.test(file.slice(folder.length));
        res.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

const page = (folder, name) => (req, res, next) => {
  // A script of an older build is missing, and must not be answered with the page.
  if (path.extname(req.path)) return next();
  res.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } }, (error) => {
    if (!error || res.headersSent) return;
    if (error.code !== 'ENOENT') return next(error);
    res.status(503).type('text').send(`The ${name} is not built yet. Run "npm run build", then reload this page.\n`);
  });
};

/** Serves the staff app's web build at /app and the portal at /p/:slug. */
export function webApps({ settings }, root = PACKAGE_ROOT) {
  const staffApp = path.join(root, 'mobile', 'dist');
  const portal = path.join(root, 'client', 'dist');
  const portalHeaders = securityHeaders(settings, { referrerPolicy: 'no-referrer' });

  return express
    .Router()
    .get('/', (req, res) => res.redirect('/app/'))
    .use('/app', staffAppHeaders(settings), assets(staffApp))
    .get('/app{/*screen}', page(staffApp, 'staff app'))
    .use('/portal-assets', portalHeaders, assets(portal))
    .get('/p/:slug{/*screen}', portalHeaders, page(portal, 'portal'));
}
