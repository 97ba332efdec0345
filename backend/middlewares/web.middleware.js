import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist/', import.meta.url));

/** Serves the web app. Every screen has an address, so any page that is not a file gets the app. */
export function webApp() {
  const router = express.Router();
  router.use(['/_expo', '/assets'], (_request, response, next) => {
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    next();
  });
  router.use(express.static(WEB_BUILD));
  router.get('/{*screen}', (request, response, next) =>
    path.extname(request.path) && !request.accepts().includes('text/html')
      ? next()
      : response.sendFile('index.html', { root: WEB_BUILD }),
  );
  return router;
}
