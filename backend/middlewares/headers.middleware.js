import fs from 'node:fs/promises';
import path from 'node:path';
import helmet from 'helmet';
import { settings } from '../config/settings.js';
import { WEB_BUILD } from './web.middleware.js';

const GOOGLE_MAPS = ['https://*.googleapis.com', 'https://*.gstatic.com'];

/** The page may reach its own server alone, and Google's map servers where the web app was built with a key for them. */
export async function securityHeaders() {
  const { googleMaps } = await fs.readFile(path.join(WEB_BUILD, 'features.json')).then(JSON.parse, () => ({}));
  const own = ["'self'", ...(googleMaps ? GOOGLE_MAPS : [])];
  return helmet({
    strictTransportSecurity: settings.production,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Google checks a web key against the page's origin.
    referrerPolicy: { policy: googleMaps ? 'strict-origin' : 'no-referrer' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The barcode reader is WebAssembly. This allows no eval of JavaScript.
        scriptSrc: [...own, "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", ...(googleMaps ? ['blob:'] : [])],
        connectSrc: [...own, 'blob:'],
        imgSrc: [...own, 'data:', 'blob:'],
        fontSrc: own,
        // react-native-web writes its styles into the page.
        styleSrc: [...own, "'unsafe-inline'"],
        // A permit is shown from memory, by the browser's PDF viewer.
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
