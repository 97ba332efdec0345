import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

export const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist/', import.meta.url));

/** Files with their content's hash in their names, and the Brotli copies that the build made of them. */
function hashedFiles(folder) {
  function preferBrotli(request, response, next) {
    if (/\.(js|ttf|wasm)$/.test(request.path) && request.acceptsEncodings('br')) request.url = `${request.path}.br`;
    response.vary('Accept-Encoding');
    next();
  }
  function setHeaders(response, file) {
    if (file.endsWith('.br')) response.type(path.extname(file.slice(0, -3))).set('Content-Encoding', 'br');
  }
  return [preferBrotli, express.static(folder, { immutable: true, maxAge: '1y', fallthrough: false, setHeaders })];
}

/** Serves the web app. Every screen has an address, so any page that is not a file gets the app. */
export function webApp() {
  const router = express.Router();
  for (const folder of ['/_expo', '/assets']) router.use(folder, hashedFiles(path.join(WEB_BUILD, folder)));
  router.use(express.static(WEB_BUILD));
  router.get('/{*screen}', (request, response, next) =>
    path.extname(request.path) && !request.accepts().includes('text/html')
      ? next()
      : response.sendFile('index.html', { root: WEB_BUILD }),
  );
  return router;
}
