import content from './content';
import imports from './imports';
import permits from './permits';
import transit from './transit';

const overview = { name: 'EditorOverview', path: '', title: 'editor.overview.title', menu: 'view-dashboard-outline' };

/**
 * The console's screens, in the order of its menu. Each is declared as:
 *
 *   name, path   its route name, and its web address after `editor/`; `parse` turns parameters into values
 *   title        a string key
 *   menu         an icon, for a screen that the sidebar and the phone's menu list
 *   parent       for any other screen, the name of the one that its back arrow leads to
 *
 * Every visitor downloads these declarations, so they import nothing. The component of each name, and its strings,
 * come from the file of the same area in `navigation/editorPages/`, by static imports only: code that a second lazy
 * chunk shared with the console would move into the common chunk, which visitors do download.
 */
export default [overview, permits, content, transit, imports].flat();
