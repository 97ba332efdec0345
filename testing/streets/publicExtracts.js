// Real extracts, which the repository does not hold. © OpenStreetMap contributors, ODbL.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

const pathOf = (name) => fileURLToPath(new URL(`../../../shared/osm/${name}.osm.pbf`, import.meta.url));
export const QATAR = pathOf('qatar-2026');
export const MONACO = pathOf('monaco-2019');
export const hasPublicExtracts = fs.existsSync(QATAR);
