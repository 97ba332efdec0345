import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

export const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist/', import.meta.url));

/** Serves the web app. Every screen has an address, so any page that is not a file gets the app. */
export function webApp() {
  const router = express.Router();
  // These have their content's hash in their names.
  for (const folder of ['/_expo', '/assets']) {
    router.use(
      folder,
      express.static(path.join(WEB_BUILD, folder), { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  router.use(express.static(WEB_BUILD));
  router.get('/{*screen}', (request, response, next) =>
    path.extname(request.path) && !request.accepts().includes('text/html')
      ? next()
      : response.sendFile('index.html', { root: WEB_BUILD }),
  );
  return router;
}
