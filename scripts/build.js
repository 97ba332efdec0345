import { ensureWebBuild } from './buildWeb.js';
import { ensureInstalled } from './install.js';

await ensureInstalled();
await ensureWebBuild();
