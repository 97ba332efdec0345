import { announce } from './run.js';

await import('./build.js');
announce('Starting the server');
process.argv.splice(2, 0, 'serve');
await import('#backend/cli.js');
