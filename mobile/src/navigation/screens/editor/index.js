import content from './content';
import imports from './imports';
import permits from './permits';
import transit from './transit';

/** The console's screens, declared as a visitor's are. Their paths follow `editor/`. */
export default [content, permits, transit, imports].flat();
